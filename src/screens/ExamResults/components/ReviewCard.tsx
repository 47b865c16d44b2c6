import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { Icon } from '../../../components/atoms/Icon';
import { Row, Stack } from '../../../components/atoms/Layout';
import { LinkButton } from '../../../components/atoms/LinkButton';
import { Text } from '../../../components/atoms/Text';
import { Explanation } from '../../../components/molecules/Explanation';
import { ExhibitImage } from '../../../components/organisms/ExhibitImage';
import { ItemActions } from '../../../components/organisms/ItemActions';
import { getOutcome } from '../../../domain/exams/results';
import type { ExamQuestion, ExamSession } from '../../../domain/types';
import { useAnswerText } from '../../../hooks/useAnswerText';
import { type ColorName, spacing } from '../../../theme';

function AnswerLine({ icon, color, text }: { icon: LucideIcon; color: ColorName; text: string }) {
  return (
    <Row style={styles.line}>
      <Icon icon={icon} color={color} />
      <Text color={color} style={styles.lineText}>
        {text}
      </Text>
    </Row>
  );
}

export function ReviewCard({
  question,
  session,
}: {
  question: ExamQuestion;
  session: ExamSession;
}) {
  const { t } = useTranslation();
  const getAnswerText = useAnswerText();
  const [isExpanded, setIsExpanded] = useState(false);
  const { itemId, kind, prompt, exhibit } = question;
  const isCorrect = getOutcome(question, session.answers) === 'correct';
  const choice = session.answers[itemId];
  const answer = getAnswerText(question.answer, kind === 'tf');
  const mistake =
    choice === undefined
      ? t('exams.results.noAnswer')
      : t('exams.results.yourAnswer', { answer: getAnswerText(choice, kind === 'tf') });
  return (
    <Card testID="review-card" style={styles.card}>
      {session.flagged.includes(itemId) && (
        <Row>
          <Badge tone="warning" icon={Flag} label={t('exams.simulator.flagged')} />
        </Row>
      )}
      <Text variant="label">{prompt}</Text>
      {exhibit && <ExhibitImage exhibit={exhibit} />}
      {!isCorrect && <AnswerLine icon={X} color="error" text={mistake} />}
      <AnswerLine
        icon={Check}
        color="success"
        text={t(`exams.results.${isCorrect ? 'yourCorrectAnswer' : 'correctAnswer'}`, { answer })}
      />
      <Stack gap="sm">
        <LinkButton
          label={t(`exams.results.${isExpanded ? 'hideExplanation' : 'showExplanation'}`)}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded && (
          <>
            <Explanation item={question} />
            <ItemActions itemId={itemId} />
          </>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  line: { alignItems: 'flex-start' },
  lineText: { flex: 1 },
});
