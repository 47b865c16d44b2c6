import { useTranslation } from 'react-i18next';

import { Stack } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { OptionButton } from '../../../components/molecules/OptionButton';
import { QuestionPrompt } from '../../../components/organisms/QuestionPrompt';
import {
  type AnswerSheet,
  chooseOption,
  isCrossedOut,
  toggleCrossOut,
} from '../../../domain/exams/answerSheet';
import type { PageQuestion } from '../../../domain/exams/paper';
import { useAnswerText } from '../../../hooks/useAnswerText';
import { useRuntime } from '../../../hooks/useRuntime';
import { PageScrollView } from './PageScrollView';
import { QuestionToolbar } from './QuestionToolbar';

export function ChoicePage({ entry, sheet }: { entry: PageQuestion; sheet: AnswerSheet }) {
  const { t } = useTranslation();
  const { examRunner } = useRuntime();
  const getAnswerText = useAnswerText();
  const { question, index } = entry;

  function renderOption(option: string, optionIndex: number) {
    const text = getAnswerText(option, question.kind === 'tf');
    const isChosen = sheet.choices[index] === optionIndex;
    const isCrossed = isCrossedOut(sheet, index, optionIndex);
    const unchosenState = isCrossed ? 'crossedOut' : 'idle';
    const applyMark = (mark: typeof chooseOption) => () =>
      examRunner.updateSheet((current) => mark(current, index, optionIndex));
    return (
      <OptionButton
        key={optionIndex}
        testID="option"
        role="radio"
        aria-checked={isChosen}
        aria-label={isCrossed ? t('exams.simulator.crossedOutOption', { option: text }) : text}
        accessibilityActions={[
          { name: 'crossOut', label: t(`exams.simulator.${isCrossed ? 'restore' : 'crossOut'}`) },
        ]}
        index={optionIndex}
        text={text}
        state={isChosen ? 'selected' : unchosenState}
        onPress={applyMark(chooseOption)}
        onLongPress={applyMark(toggleCrossOut)}
        onAccessibilityAction={applyMark(toggleCrossOut)}
      />
    );
  }

  return (
    <PageScrollView>
      <QuestionToolbar entry={entry} sheet={sheet} />
      <QuestionPrompt question={question} />
      <Stack role="radiogroup" gap="sm">
        {question.options.map(renderOption)}
      </Stack>
      <Text variant="caption" color="textMuted" align="center">
        {t('exams.simulator.crossOutHint')}
      </Text>
    </PageScrollView>
  );
}
