import { getMaxFontScale } from './fontScale';

test('body text scales to 200%', () => {
  expect(getMaxFontScale('A short answer', 15, 216)).toBe(2);
});

test('a title scales to 140%', () => {
  expect(getMaxFontScale('Study', 28, 216)).toBe(1.4);
});

test('a long word lowers the limit only on a narrow line', () => {
  expect(getMaxFontScale('Negligent misrepresentation', 15, 216)).toBeCloseTo(1.63);
  expect(getMaxFontScale('Negligent misrepresentation', 15, 536)).toBe(2);
});

test('a word that cannot fit still scales to 18 points', () => {
  expect(getMaxFontScale('x'.repeat(100), 15, 216)).toBe(1.2);
});

test('the limit is never below 1', () => {
  expect(getMaxFontScale('x'.repeat(100), 28, 216)).toBe(1);
});
