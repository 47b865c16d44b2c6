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
  const { promptId, text, elapsedSeconds, draftId, exam } = route.params;
  const { recorder, essayDrafts } = useRuntime();
  const prompt = useOpenEssayPrompt(promptId);
  const [{ response }, store] = useLatestState<{ response?: EssayResponse }>(() => ({}));

  /** After a sign-out, the essay on screen may still be the last account's. */
  function getOwnerId(): string | null {
    if (exam) return exam.ownerId;
    const draft = draftId === undefined ? undefined : essayDrafts.findDraft(draftId);
    return draft ? draft.ownerId : recorder.getCurrentOwnerId();
  }

  /** The response replaces its draft in one transaction. */
  function saveResponse(scores: EssayScores): void {
    if (store.getState().response) return;
    const scored = {
      id: uuidv7(),
      promptId,
      examSessionId: exam?.id,
      text,
      scores,
      elapsedSeconds: Math.round(elapsedSeconds),
      submittedAt: new Date().toISOString(),
    };
    recorder.recordEssay(scored, getOwnerId());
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
