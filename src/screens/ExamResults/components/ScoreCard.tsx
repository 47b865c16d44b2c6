import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/atoms/Badge';
import { Row } from '../../../components/atoms/Layout';
import { Text } from '../../../components/atoms/Text';
import { FigureRow } from '../../../components/molecules/FigureRow';
import { HeroCard } from '../../../components/molecules/HeroCard';
import { Notice } from '../../../components/molecules/Notice';
import {
  getExamDurationSeconds,
  getScoreChange,
  PRACTICE_TARGET_PCT,
  tallyQuestions,
} from '../../../domain/exams/results';
import type { ExamSession } from '../../../domain/types';
import { useExamTitle } from '../../../hooks/useExams';
import { useSummary } from '../../../hooks/useStores';
import { formatClock, formatShortDate, joinDetails } from '../../../i18n/format';
import { PaletteContext } from '../../../theme';

export function ScoreCard({ session }: { session: ExamSession }) {
  const { t } = useTranslation();
  const getExamTitle = useExamTitle();
  const change = getScoreChange(useSummary().exams, session);
  const { questions = [], answers, scorePct } = session;
  const tally = tallyQuestions(questions, answers);
  const value = Math.round(scorePct);
  const target = PRACTICE_TARGET_PCT;
  const isOnTarget = scorePct >= target;
  const newCount = questions.filter(({ isNew }) => isNew).length;

  function describeChange(points: number): string {
    if (points === 0) return t('exams.results.unchanged');
    return t(`exams.results.${points > 0 ? 'higher' : 'lower'}`, { count: Math.abs(points) });
  }

  const notes = [
    change !== null && describeChange(change),
    questions.length > 0 &&
      t('exams.results.newCount', { count: newCount, total: questions.length }),
    t('exams.results.targetNote', { target }),
  ];
  const countFigures = [
    { label: t('exams.results.correct'), value: tally.correctCount },
    { label: t('exams.results.wrong'), value: tally.wrongCount },
    { label: t('exams.results.unanswered'), value: tally.unansweredCount },
  ];

  return (
    <>
      <HeroCard>
        <Text variant="caption" color="textMuted">
          {joinDetails(getExamTitle(session), formatShortDate(session.endedAt))}
        </Text>
        <Row gap="md" isWrapping>
          <Text variant="score" accessibilityLabel={t('exams.results.score', { value })}>
            {t('common.percent', { value })}
          </Text>
          <PaletteContext value="light">
            <Badge
              tone={isOnTarget ? 'brand' : 'warning'}
              label={t(`exams.results.${isOnTarget ? 'metTarget' : 'belowTarget'}`, { target })}
            />
          </PaletteContext>
        </Row>
        <FigureRow
          figures={[
            ...(questions.length > 0 ? countFigures : []),
            { label: t('exams.results.time'), value: formatClock(getExamDurationSeconds(session)) },
          ]}
        />
      </HeroCard>
      {session.state === 'expired' && (
        <Notice tone="warning" icon={Timer} message={t('exams.results.expired')} />
      )}
      <Text variant="caption" color="textMuted">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </>
  );
}
