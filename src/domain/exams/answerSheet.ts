import type { PageQuestion } from './paper';

/** The learner's marks. Questions and options are stored as indexes, which keeps a save small. */
export interface AnswerSheet {
  /** The option index by question index. */
  choices: Partial<Record<number, number>>;
  /** Option indexes by question index. */
  crossedOut: Partial<Record<number, number[]>>;
  flagged: number[];
  /** The open page of the current section. */
  pageIndex: number;
}

export const EMPTY_SHEET: AnswerSheet = { choices: {}, crossedOut: {}, flagged: [], pageIndex: 0 };

function removeValue(values: readonly number[], removed: number): number[] {
  return values.filter((value) => value !== removed);
}

function toggleValue(values: readonly number[], toggled: number): number[] {
  return values.includes(toggled) ? removeValue(values, toggled) : [...values, toggled];
}

function clearChoiceOf(sheet: AnswerSheet, questionIndex: number, optionIndex: number) {
  const { [questionIndex]: choice, ...choices } = sheet.choices;
  return choice === optionIndex ? { ...sheet, choices } : sheet;
}

export function isCrossedOut(sheet: AnswerSheet, questionIndex: number, optionIndex: number) {
  return sheet.crossedOut[questionIndex]?.includes(optionIndex) ?? false;
}

/** Crossing out the chosen option leaves the question unanswered. */
export function toggleCrossOut(
  sheet: AnswerSheet,
  questionIndex: number,
  optionIndex: number,
): AnswerSheet {
  const optionIndexes = toggleValue(sheet.crossedOut[questionIndex] ?? [], optionIndex);
  return {
    ...clearChoiceOf(sheet, questionIndex, optionIndex),
    crossedOut: { ...sheet.crossedOut, [questionIndex]: optionIndexes },
  };
}

/** Choosing a crossed-out option restores it. */
export function chooseOption(
  sheet: AnswerSheet,
  questionIndex: number,
  optionIndex: number,
): AnswerSheet {
  const restored = isCrossedOut(sheet, questionIndex, optionIndex)
    ? toggleCrossOut(sheet, questionIndex, optionIndex)
    : sheet;
  return { ...restored, choices: { ...restored.choices, [questionIndex]: optionIndex } };
}

/** Gives a definition to one term of `terms`, taking it from any other that had it. */
export function matchDefinition(
  sheet: AnswerSheet,
  terms: readonly PageQuestion[],
  questionIndex: number,
  optionIndex: number,
): AnswerSheet {
  const released = terms.reduce(
    (next, { index }) => clearChoiceOf(next, index, optionIndex),
    sheet,
  );
  return chooseOption(released, questionIndex, optionIndex);
}

export function toggleFlag(sheet: AnswerSheet, questionIndex: number): AnswerSheet {
  return { ...sheet, flagged: toggleValue(sheet.flagged, questionIndex) };
}

export function countMarks(sheet: AnswerSheet, entries: readonly PageQuestion[]) {
  const answeredCount = entries.filter(({ index }) => sheet.choices[index] !== undefined).length;
  return {
    answeredCount,
    unansweredCount: entries.length - answeredCount,
    flaggedCount: entries.filter(({ index }) => sheet.flagged.includes(index)).length,
  };
}
