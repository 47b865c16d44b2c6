import { type Catalog, getSetItems } from './catalog';
import { type Random, shuffle } from './random';
import type { Item } from './types';

/** An item as a quiz presents it. */
export interface Question {
  item: Item;
  /** For a term in true/false mode: the definition to judge. */
  proposedDefinition?: string;
  options: string[];
  /** One of `options`. */
  answer: string;
}

export const TRUE_FALSE_OPTIONS = ['true', 'false'];
const DISTRACTOR_COUNT = 3;

/** True if `sibling` is a term whose definition is wrong for `term`. */
function isDistractor(sibling: Item, term: Item): boolean {
  return (
    sibling.kind === 'term' && sibling.answer !== term.answer && sibling.prompt !== term.prompt
  );
}

/** Lists the distinct definitions in the set of `term` that are wrong for it. */
export function listDistractors(catalog: Catalog, term: Item): string[] {
  const siblings = getSetItems(catalog, term.setId).filter((item) => isDistractor(item, term));
  return [...new Set(siblings.map(({ answer }) => answer))];
}

/** A term can be asked only if its set has another definition to set against it. */
export function canAsk(catalog: Catalog, item: Item): boolean {
  if (item.kind !== 'term') return true;
  return getSetItems(catalog, item.setId).some((sibling) => isDistractor(sibling, item));
}

export function buildMultipleChoiceQuestion(
  catalog: Catalog,
  item: Item,
  random: Random,
): Question {
  const { answer } = item;
  switch (item.kind) {
    case 'tf':
      return { item, options: TRUE_FALSE_OPTIONS, answer };
    case 'mcq':
      return { item, options: shuffle(item.options, random), answer };
    case 'term': {
      const distractors = shuffle(listDistractors(catalog, item), random).slice(
        0,
        DISTRACTOR_COUNT,
      );
      return { item, options: shuffle([answer, ...distractors], random), answer };
    }
  }
}

export function buildTrueFalseQuestion(catalog: Catalog, item: Item, random: Random): Question {
  if (item.kind !== 'term') return buildMultipleChoiceQuestion(catalog, item, random);
  const [distractor = item.answer] = shuffle(listDistractors(catalog, item), random);
  const proposedDefinition = random() < 0.5 ? item.answer : distractor;
  const answer = String(proposedDefinition === item.answer);
  return { item, proposedDefinition, options: TRUE_FALSE_OPTIONS, answer };
}
