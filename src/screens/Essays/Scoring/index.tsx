import { uuidv7 } from 'uuidv7';
import { StyleSheet } from 'react-native';

import { TapGuard } from '../../../components/atoms/TapGuard';
import type { EssayScores } from '../../../domain/essays/scoring';
import type { EssayResponse } from '../../../domain/types';
import { useLatestState } from '../../../hooks/useLatestState';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ScreenProps } from '../../../navigation/types';
import { ScoredResponse } from '../components/ScoredResponse';
import { UnavailableAssignment } from '../components/UnavailableAssignment';
import { useOpenEssayPrompt } from '../hooks/useEssayData';
import { RubricSteps } from './RubricSteps';

export function EssayScoringScreen({ route }: ScreenProps<'EssayScoring'>) {
  const { promptId, text, elapsedSeconds, draftId } = route.params;
  const { recorder, essayDrafts } = useRuntime();
  const prompt = useOpenEssayPrompt(promptId);
  const [{ response }, store] = useLatestState<{ response?: EssayResponse }>(() => ({}));

  /** The response replaces its draft in one transaction. */
  function saveResponse(scores: EssayScores): void {
    if (store.getState().response) return;
    const scored = {
      id: uuidv7(),
      promptId,
      text,
      scores,
      elapsedSeconds: Math.round(elapsedSeconds),
      submittedAt: new Date().toISOString(),
    };
    recorder.recordEssay(scored);
    if (draftId !== undefined) essayDrafts.removeDraft(draftId);
    store.setState({ response: scored });
  }

  if (response) {
    return (
      <TapGuard style={styles.fill}>
        <ScoredResponse response={response} />
      </TapGuard>
    );
  }
  if (!prompt) return <UnavailableAssignment />;
  return <RubricSteps prompt={prompt} responseText={text} onSave={saveResponse} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
