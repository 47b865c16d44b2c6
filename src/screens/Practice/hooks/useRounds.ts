import { useState } from 'react';

import { findOpenItems } from '../../../domain/access';
import { canAsk } from '../../../domain/questions';
import { buildRetryRound, prioritizeItems, splitIntoRounds } from '../../../domain/rounds';
import type { Item } from '../../../domain/types';
import { useRuntime } from '../../../hooks/useRuntime';
import { useCatalog, useHasPremium } from '../../../hooks/useStores';
import type { PracticeParams } from '../../../navigation/types';

interface RoundState {
  /** Differs for every round, retries included. */
  roundKey: number;
  items: Item[];
  remainingIds: string[];
}

/** Splits a practice session into rounds. Each round uses the content as it is at its start. */
export function useRounds({ mode, itemIds, isOrdered }: PracticeParams) {
  const { summary } = useRuntime();
  const catalog = useCatalog();
  const hasPremium = useHasPremium();

  function findPlayableItems(ids: string[]): Item[] {
    const items = findOpenItems(catalog, ids, hasPremium);
    return mode === 'mcq' || mode === 'tf' ? items.filter((item) => canAsk(catalog, item)) : items;
  }

  function takeRound(queue: Item[], roundKey: number): RoundState {
    const [items = [], ...laterRounds] = splitIntoRounds(queue, mode);
    return { roundKey, items, remainingIds: laterRounds.flat().map(({ id }) => id) };
  }

  const [state, setState] = useState(() => {
    const items = findPlayableItems(itemIds);
    const { statsByItemId } = summary.getState();
    return takeRound(isOrdered ? items : prioritizeItems(items, statsByItemId, Math.random), 0);
  });

  return {
    roundKey: state.roundKey,
    items: state.items,
    remainingCount: state.remainingIds.length,
    startNextRound: () =>
      setState(takeRound(findPlayableItems(state.remainingIds), state.roundKey + 1)),
    startRetry: (missedItems: Item[]) => {
      const retryIds = buildRetryRound(state.items, missedItems, mode).map(({ id }) => id);
      setState({ ...state, roundKey: state.roundKey + 1, items: findPlayableItems(retryIds) });
    },
  };
}
