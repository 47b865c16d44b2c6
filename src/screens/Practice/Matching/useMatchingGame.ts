import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import {
  createBoard,
  isBoardComplete,
  isCorrectPair,
  type MatchingBoard,
  pairTiles,
} from '../../../domain/matching';
import type { Item } from '../../../domain/types';
import { useLatestState } from '../../../hooks/useLatestState';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Column, TileState } from './MatchTile';

type Tiles = Partial<Record<Column, Item>>;

interface GameState {
  board: MatchingBoard;
  selection: Tiles;
  wrongPair: Tiles | null;
}

const ERROR_FLASH_MS = 600;

function isMatched(board: MatchingBoard, column: Column, item: Item): boolean {
  return (column === 'term' ? board.matchedTerms : board.matchedDefinitions).includes(item);
}

export function useMatchingGame(items: Item[], onComplete: (board: MatchingBoard) => void) {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const [state, store] = useLatestState<GameState>(() => ({
    board: createBoard(items, Math.random),
    selection: {},
    wrongPair: null,
  }));

  useEffect(() => {
    if (!state.wrongPair) return undefined;
    const timer = setTimeout(() => store.setState({ wrongPair: null }), ERROR_FLASH_MS);
    return () => clearTimeout(timer);
  }, [state.wrongPair, store]);

  function submitPair(term: Item, definition: Item) {
    const isCorrect = isCorrectPair(term, definition);
    const board = pairTiles(store.getState().board, term, definition);
    store.setState({ board, selection: {}, wrongPair: isCorrect ? null : { term, definition } });
    AccessibilityInfo.announceForAccessibility(
      t(isCorrect ? 'practice.matching.correct' : 'practice.matching.wrong'),
    );
    if (!isCorrect) return;
    recorder.recordAnswer({
      itemId: term.id,
      mode: 'match',
      correct: !board.missedTerms.includes(term),
    });
    if (isBoardComplete(board)) onComplete(board);
  }

  function selectTile(column: Column, item: Item) {
    const current = store.getState();
    if (isMatched(current.board, column, item)) return;
    const selection = {
      ...current.selection,
      [column]: current.selection[column] === item ? undefined : item,
    };
    if (selection.term && selection.definition) submitPair(selection.term, selection.definition);
    else store.setState({ selection, wrongPair: null });
  }

  function getTileState(column: Column, item: Item): TileState {
    if (isMatched(state.board, column, item)) return 'matched';
    if (state.wrongPair?.[column] === item) return 'wrong';
    return state.selection[column] === item ? 'selected' : 'idle';
  }

  return { board: state.board, selectTile, getTileState };
}
