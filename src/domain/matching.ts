import { type Random, shuffle } from './random';
import type { Item } from './types';

/** Each column holds every term of the round: one shows its `prompt`, the other its `answer`. */
export interface MatchingBoard {
  terms: Item[];
  definitions: Item[];
  matchedTerms: Item[];
  matchedDefinitions: Item[];
  missedTerms: Item[];
  errorCount: number;
}

export function createBoard(items: readonly Item[], random: Random): MatchingBoard {
  return {
    terms: shuffle(items, random),
    definitions: shuffle(items, random),
    matchedTerms: [],
    matchedDefinitions: [],
    missedTerms: [],
    errorCount: 0,
  };
}

/** Compares text, so that tiles that read the same are interchangeable. */
export function isCorrectPair(term: Item, definition: Item): boolean {
  return term.answer === definition.answer || term.prompt === definition.prompt;
}

export function pairTiles(board: MatchingBoard, term: Item, definition: Item): MatchingBoard {
  if (isCorrectPair(term, definition)) {
    return {
      ...board,
      matchedTerms: [...board.matchedTerms, term],
      matchedDefinitions: [...board.matchedDefinitions, definition],
    };
  }
  return {
    ...board,
    missedTerms: [...new Set([...board.missedTerms, term])],
    errorCount: board.errorCount + 1,
  };
}

export function isBoardComplete(board: MatchingBoard): boolean {
  return board.matchedTerms.length === board.terms.length;
}
