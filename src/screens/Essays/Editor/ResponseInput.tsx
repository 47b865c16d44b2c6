import { EssayInput } from '../../../components/organisms/EssayInput';
import { useRuntime } from '../../../hooks/useRuntime';
import { useDraftValue } from './useDraftValue';

/** Saves every change to the draft. */
export function ResponseInput({ draftId }: { draftId: string }) {
  const { essayDrafts } = useRuntime();
  const text = useDraftValue(draftId, (draft) => draft.text) ?? '';
  return (
    <EssayInput
      text={text}
      onChangeText={(nextText) => essayDrafts.updateDraft(draftId, { text: nextText })}
    />
  );
}
