import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet } from 'react-native';

import { AnnouncedText } from '../../../components/atoms/AnnouncedText';
import { Badge } from '../../../components/atoms/Badge';
import { Button } from '../../../components/atoms/Button';
import { ListCard } from '../../../components/atoms/Card';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row, Stack } from '../../../components/atoms/Layout';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { TapGuard } from '../../../components/atoms/TapGuard';
import { Text } from '../../../components/atoms/Text';
import { Notice } from '../../../components/molecules/Notice';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { LeaveGuard } from '../../../components/organisms/LeaveGuard';
import { Screen } from '../../../components/templates/Screen';
import {
  type CheckedStatements,
  computeScores,
  CRITERIA,
  type Criterion,
  type EssayScores,
  MAX_CRITERION_SCORE,
  toggleStatement,
} from '../../../domain/essays/scoring';
import type { EssayPrompt } from '../../../domain/types';
import { AnswerComparison } from '../components/AnswerComparison';
import { StatementRow } from './StatementRow';

interface RubricStepsProps {
  prompt: EssayPrompt;
  responseText: string;
  onSave: (scores: EssayScores) => void;
}

/** One criterion at a time, above the model answer and the learner's response. */
export function RubricSteps({ prompt, responseText, onSave }: RubricStepsProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [criterion, setCriterion] = useState<Criterion>(CRITERIA[0]);
  const [checked, setChecked] = useState<CheckedStatements>({});
  const scores = computeScores(prompt.rubric, checked);
  const stepIndex = CRITERIA.indexOf(criterion);
  const previousCriterion = CRITERIA[stepIndex - 1];
  const nextCriterion = CRITERIA[stepIndex + 1];

  function showCriterion(target: Criterion): void {
    setCriterion(target);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const header = (
    <>
      <ScreenHeader
        leaveAction="close"
        title={t('essays.scoring.step', { number: stepIndex + 1, total: CRITERIA.length })}
      />
      <ProgressBar progress={(stepIndex + 1) / CRITERIA.length} />
    </>
  );
  const footer = (
    <TapGuard key={criterion}>
      <Row>
        {previousCriterion && (
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel={t('essays.scoring.previous')}
            onPress={() => showCriterion(previousCriterion)}
          />
        )}
        <Button
          label={t(nextCriterion ? 'common.next' : 'essays.scoring.save')}
          onPress={() => (nextCriterion ? showCriterion(nextCriterion) : onSave(scores))}
          style={styles.fill}
        />
      </Row>
    </TapGuard>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <Stack gap="xs">
        <Row isSpread isWrapping>
          <AnnouncedText role="heading" variant="figure">
            {t(`essays.criteria.${criterion}`)}
          </AnnouncedText>
          <Badge
            size="large"
            tone="accent"
            label={t('essays.scoring.points', {
              score: scores[criterion],
              maxScore: MAX_CRITERION_SCORE,
            })}
          />
        </Row>
        <Text color="textMuted">{t('essays.scoring.instruction')}</Text>
      </Stack>
      <ListCard>
        {prompt.rubric[criterion].map((statement, index) => (
          <StatementRow
            key={`${criterion}-${index}`}
            statement={statement}
            isChecked={checked[criterion]?.includes(index) ?? false}
            onPress={() => setChecked((current) => toggleStatement(current, criterion, index))}
          />
        ))}
      </ListCard>
      {responseText.trim() === '' && <Notice message={t('essays.scoring.writtenElsewhere')} />}
      <AnswerComparison modelAnswer={prompt.modelAnswer} responseText={responseText} />
      <LeaveGuard
        isActive={Object.values(checked).some((indexes) => indexes.length > 0)}
        title={t('essays.scoring.leaveTitle')}
        message={t('essays.scoring.leaveMessage')}
        leaveLabel={t('essays.scoring.leave')}
        stayLabel={t('essays.scoring.stay')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
