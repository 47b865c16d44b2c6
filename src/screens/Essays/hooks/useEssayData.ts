import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { canOpen } from '../../../domain/access';
import type { EssayDraft } from '../../../domain/essays/drafts';
import type { EssayPrompt } from '../../../domain/types';
import { useRuntime } from '../../../hooks/useRuntime';
import { useCatalog, useHasPremium } from '../../../hooks/useStores';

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

/** Changes only while the screen is focused, so that typing re-renders no screen behind the editor. */
export function useVisibleDrafts(): EssayDraft[] {
  const { essayDrafts, session } = useRuntime();
  const visibleUserId = useStore(session, (state) => state.visibleUserId);
  const [{ drafts }, setState] = useState(essayDrafts.getState);
  useFocusEffect(
    useCallback(() => {
      setState(essayDrafts.getState());
      return essayDrafts.subscribe(setState);
    }, [essayDrafts]),
  );
  return drafts.filter(({ ownerId }) => ownerId === null || ownerId === visibleUserId);
}
