import { useTranslation } from 'react-i18next';

import type { ExamQuestion } from '../../domain/types';
import { Card } from '../atoms/Card';
import { Stack } from '../atoms/Layout';
import { Text } from '../atoms/Text';
import { ExhibitImage } from './ExhibitImage';

interface QuestionPromptProps {
  question: Pick<ExamQuestion, 'kind' | 'prompt' | 'exhibit'>;
  /** For a term in true/false mode. */
  proposedDefinition?: string;
}

/** A fact pattern longer than this is set smaller, to leave room for its options. */
const LONG_PROMPT_LENGTH = 200;

export function QuestionPrompt({ question, proposedDefinition }: QuestionPromptProps) {
  const { t } = useTranslation();
  const { kind, prompt, exhibit } = question;
  const isTerm = kind === 'term' || kind === 'match';
  const termInstruction = proposedDefinition ? 'definitionInstruction' : 'termInstruction';
  const questionVariant = prompt.length > LONG_PROMPT_LENGTH ? 'heading' : 'question';
  return (
    <Stack>
      <Stack gap="xs">
        {kind !== 'mcq' && (
          <Text variant="caption" color="textMuted">
            {t(`practice.question.${isTerm ? termInstruction : 'trueFalseInstruction'}`)}
          </Text>
        )}
        <Text testID="question-prompt" role="heading" variant={isTerm ? 'figure' : questionVariant}>
          {prompt}
        </Text>
      </Stack>
      {proposedDefinition !== undefined && (
        <Card>
          <Text testID="proposed-definition" variant="question" weight="regular">
            {proposedDefinition}
          </Text>
        </Card>
      )}
      {exhibit && <ExhibitImage exhibit={exhibit} />}
    </Stack>
  );
}
