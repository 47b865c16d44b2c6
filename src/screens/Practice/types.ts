import type { Figure } from '../../components/molecules/FigureRow';
import type { Item } from '../../domain/types';

export interface RoundResult {
  missedItems: Item[];
  /** The headline figures of the summary. */
  figures: Figure[];
}

/** What the round of every mode takes. `items` is never empty. */
export interface RoundProps {
  items: Item[];
  onFinish: (result: RoundResult) => void;
}
