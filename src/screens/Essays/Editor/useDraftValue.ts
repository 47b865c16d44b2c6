import { useStore } from 'zustand';

import type { EssayDraft } from '../../../domain/essays/drafts';
import { useRuntime } from '../../../hooks/useRuntime';

/** Re-renders only when the selected value changes. Undefined if the draft was removed. */
export function useDraftValue<Value>(
  draftId: string,
  selectValue: (draft: EssayDraft) => Value,
): Value | undefined {
  return useStore(useRuntime().essayDrafts, ({ drafts }) => {
    const draft = drafts.find(({ id }) => id === draftId);
    return draft && selectValue(draft);
  });
}
