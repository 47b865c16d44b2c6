import type { Item } from './types';

export interface FlashcardDeck {
  /** The current card is first. */
  queue: Item[];
  /** Cards that were answered "Again" at least once. */
  missedItems: Item[];
  swipeCount: number;
}

export function createDeck(items: Item[]): FlashcardDeck {
  return { queue: items, missedItems: [], swipeCount: 0 };
}

/** Removes a known card from the queue, and moves any other to its end. */
export function answerCard(deck: FlashcardDeck, isKnown: boolean): FlashcardDeck {
  const [card, ...remainingCards] = deck.queue;
  if (!card) return deck;
  const isFirstMiss = !isKnown && !deck.missedItems.includes(card);
  return {
    queue: isKnown ? remainingCards : [...remainingCards, card],
    missedItems: isFirstMiss ? [...deck.missedItems, card] : deck.missedItems,
    swipeCount: deck.swipeCount + 1,
  };
}
