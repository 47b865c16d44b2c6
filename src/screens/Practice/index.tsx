import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnavailableScreen } from '../../components/templates/UnavailableScreen';
import type { StudyMode } from '../../domain/types';
import type { ScreenProps } from '../../navigation/types';
import { RoundSummary } from './components/RoundSummary';
import { FlashcardRound } from './Flashcards/FlashcardRound';
import { useRounds } from './hooks/useRounds';
import { MatchingRound } from './Matching/MatchingRound';
import { QuizRound } from './Quiz/QuizRound';
import type { RoundProps, RoundResult } from './types';

function Round({ mode, ...props }: RoundProps & { mode: StudyMode }) {
  if (mode === 'flashcard') return <FlashcardRound {...props} />;
  if (mode === 'match') return <MatchingRound {...props} />;
  return <QuizRound {...props} mode={mode} />;
}

/** Alternates between a round of the chosen mode and its summary. */
export function PracticeScreen({ route }: ScreenProps<'Practice'>) {
  const { t } = useTranslation();
  const { roundKey, items, remainingCount, startNextRound, startRetry } = useRounds(route.params);
  const [finished, setFinished] = useState<{ roundKey: number; result: RoundResult }>();

  if (items.length === 0) {
    return (
      <UnavailableScreen
        title={t('practice.nothingToPractice.title')}
        message={t('practice.nothingToPractice.message')}
      />
    );
  }
  if (finished?.roundKey === roundKey) {
    return (
      <RoundSummary
        params={route.params}
        result={finished.result}
        roundSize={items.length}
        remainingCount={remainingCount}
        onNextRound={startNextRound}
        onRetry={() => startRetry(finished.result.missedItems)}
      />
    );
  }
  return (
    <Round
      key={roundKey}
      mode={route.params.mode}
      items={items}
      onFinish={(result) => setFinished({ roundKey, result })}
    />
  );
}
