import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { canOpen } from '../../../domain/access';
import type { EssayDraft } from '../../../domain/essays/drafts';
import type { EssayPrompt } from '../../../domain/types';
import { useRuntime } from '../../../hooks/useRuntime';
import { useCatalog, useFocusedStore, useHasPremium } from '../../../hooks/useStores';

function useEssayPrompt(promptId: string | undefined): EssayPrompt | undefined {
  return useCatalog().essayPrompts.find(({ id }) => id === promptId);
}

/** Undefined if the assignment is locked or was removed. */
export function useOpenEssayPrompt(promptId: string | undefined): EssayPrompt | undefined {
  const prompt = useEssayPrompt(promptId);
  const hasPremium = useHasPremium();
  return prompt && canOpen(prompt, hasPremium) ? prompt : undefined;
}

export function useEssayTitle(promptId: string): string {
  const { t } = useTranslation();
  return useEssayPrompt(promptId)?.title ?? t('essays.removedTitle');
}

export function useVisibleDrafts(): EssayDraft[] {
  const { essayDrafts, session } = useRuntime();
  const visibleUserId = useStore(session, (state) => state.visibleUserId);
  const { drafts } = useFocusedStore(essayDrafts);
  return drafts.filter(({ ownerId }) => ownerId === null || ownerId === visibleUserId);
}
