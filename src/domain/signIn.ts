import * as v from 'valibot';

export const CODE_LENGTH = 6;

const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254),
  v.regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/),
);

/** Returns the address as the server stores it, or null if `text` cannot be one. */
export function normalizeEmail(text: string): string | null {
  const result = v.safeParse(emailSchema, text);
  return result.success ? result.output : null;
}

/** The digits of a typed or pasted code, such as "123 456". */
export function extractCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
