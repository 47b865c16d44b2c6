import {
  chooseOption,
  EMPTY_SHEET,
  isCrossedOut,
  matchDefinition,
  toggleCrossOut,
} from './answerSheet';

test('crossing out the chosen option leaves the question unanswered', () => {
  expect(toggleCrossOut(chooseOption(EMPTY_SHEET, 0, 2), 0, 2).choices).toEqual({});
});

test('crossing out another option keeps the choice', () => {
  expect(toggleCrossOut(chooseOption(EMPTY_SHEET, 0, 2), 0, 1).choices).toEqual({ 0: 2 });
});

test('choosing a crossed-out option restores it', () => {
  const sheet = chooseOption(toggleCrossOut(EMPTY_SHEET, 0, 2), 0, 2);
  expect([sheet.choices[0], isCrossedOut(sheet, 0, 2)]).toEqual([2, false]);
});

test('a definition moves between the terms of one matching question only', () => {
  const sheet = { ...EMPTY_SHEET, choices: { 0: 1, 4: 1 } };
  expect(matchDefinition(sheet, [{ index: 4 }, { index: 5 }], 5, 1).choices).toEqual({
    0: 1,
    5: 1,
  });
});
