import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../components/atoms/Badge';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Row, Stack } from '../../../components/atoms/Layout';
import { ProgressBar } from '../../../components/atoms/ProgressBar';
import { Text } from '../../../components/atoms/Text';
import { FigureRow } from '../../../components/molecules/FigureRow';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { ScreenHeader } from '../../../components/molecules/ScreenHeader';
import { Screen } from '../../../components/templates/Screen';
import { countWords } from '../../../domain/essays/drafts';
import {
  CRITERIA,
  MAX_CRITERION_SCORE,
  MAX_ESSAY_SCORE,
  sumScores,
} from '../../../domain/essays/scoring';
import type { EssayResponse } from '../../../domain/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatClock, formatShortDate } from '../../../i18n/format';
import { useEssayTitle, useOpenEssayPrompt } from '../hooks/useEssayData';
import { AnswerComparison } from './AnswerComparison';

export function ScoredResponse({ response }: { response: EssayResponse }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { promptId, text, scores, elapsedSeconds, submittedAt } = response;
  const prompt = useOpenEssayPrompt(promptId);
  const title = useEssayTitle(promptId);
  const wordCount = countWords(text);
  return (
    <Screen
      header={<ScreenHeader title={t('essays.result.title')} />}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <HeroCard>
        <Text variant="heading">{title}</Text>
        <Row isWrapping gap="md">
          <Text
            variant="score"
            aria-label={t('common.fraction', { part: sumScores(scores), total: MAX_ESSAY_SCORE })}
          >
            {t('essays.scoreFraction', { score: sumScores(scores), maxScore: MAX_ESSAY_SCORE })}
          </Text>
          <Badge tone="brand" label={t('essays.selfScore')} />
        </Row>
        <FigureRow
          figures={[
            { value: formatClock(elapsedSeconds), label: t('essays.result.time') },
            ...(wordCount > 0 ? [{ value: wordCount, label: t('essays.result.words') }] : []),
            { value: formatShortDate(submittedAt), label: t('essays.result.date') },
          ]}
        />
      </HeroCard>
      <Card>
        {CRITERIA.map((criterion) => (
          <Stack key={criterion} gap="xs">
            <Row isSpread isWrapping>
              <Text style={styles.criterion}>{t(`essays.criteria.${criterion}`)}</Text>
              <Text variant="label">
                {t('common.fraction', { part: scores[criterion], total: MAX_CRITERION_SCORE })}
              </Text>
            </Row>
            <ProgressBar progress={scores[criterion] / MAX_CRITERION_SCORE} height={8} />
          </Stack>
        ))}
        <Text variant="caption" color="textMuted">
          {t('essays.result.note')}
        </Text>
      </Card>
      <AnswerComparison modelAnswer={prompt?.modelAnswer} responseText={text} />
    </Screen>
  );
}

const styles = StyleSheet.create({ criterion: { flexShrink: 1 } });
