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
const MIN_FITTED_FONT_SIZE = 18;
/** Mean advances in the font's heavier weights, in ems. */
const LETTER_WIDTH_EM = 0.63;
const NARROW_LETTER_WIDTH_EM = 0.32;
const NARROW_LETTERS = /[fijlrt.,]/g;
/** A run without a line break opportunity. A shorter one fits on every line. */
const LONG_WORDS = /[^\s-]{8,}/g;

/** The approximate width of the widest long word of `text`; 0 if it has none. */
export function estimateWordWidth(text: string, fontSize: number): number {
  const widthsEm = (text.match(LONG_WORDS) ?? []).map((word) => {
    const narrowCount = word.match(NARROW_LETTERS)?.length ?? 0;
    return (word.length - narrowCount) * LETTER_WIDTH_EM + narrowCount * NARROW_LETTER_WIDTH_EM;
  });
  return Math.max(0, ...widthsEm) * fontSize;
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
