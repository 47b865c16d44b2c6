import { createContext } from 'react';

import { typography } from './typography';

export const MAX_FONT_SCALE = 2;
/** For text that does not scroll: headers, footers, toasts and a dialog's buttons. */
export const MAX_FIXED_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Larger styles stop at the size of body text at 200%, or at `MAX_TITLE_FONT_SCALE`. */
const MAX_BODY_FONT_SIZE = typography.body.fontSize * MAX_FONT_SCALE;
const MAX_TITLE_FONT_SCALE = 1.4;
/** A longer word, such as an email address, wraps instead of holding text below this size. */
const MIN_FITTED_FONT_SIZE = 20;
/** The mean advance of a letter in the font's heavier weights, in ems. */
const LETTER_WIDTH_EM = 0.58;

/** The approximate width of the longest run of `text` that has no line break opportunity. */
export function estimateWordWidth(text: string, fontSize: number): number {
  const letterCount = text.split(/[\s-]/).reduce((max, word) => Math.max(max, word.length), 0);
  return letterCount * LETTER_WIDTH_EM * fontSize;
}

/** The largest font scale, from 1, at which the longest word of `text` fits in `lineWidth`. */
export function getMaxFontScale(text: string, fontSize: number, lineWidth: number): number {
  const styleLimit = Math.max(MAX_BODY_FONT_SIZE / fontSize, MAX_TITLE_FONT_SCALE);
  const wordLimit = Math.max(
    lineWidth / estimateWordWidth(text, fontSize),
    MIN_FITTED_FONT_SIZE / fontSize,
  );
  return Math.max(Math.min(MAX_FONT_SCALE, styleLimit, wordLimit), 1);
}
