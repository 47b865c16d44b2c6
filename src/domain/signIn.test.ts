import { extractCode, normalizeEmail } from './signIn';

test.each([
  ['Ann@Example.com ', 'ann@example.com'],
  ["o'neil+exam@mail.example.com", "o'neil+exam@mail.example.com"],
  ['ann@example', null],
  ['ann@example..com', null],
  ['ann smith@example.com', null],
  [`${'a'.repeat(250)}@example.com`, null],
  ['', null],
])('normalizeEmail(%j) is %j', (text, expected) => {
  expect(normalizeEmail(text)).toBe(expected);
});

test.each(['123 456', '123-456', 'Your code is 123456.', '1234567'])(
  'extractCode(%j) is 123456',
  (text) => expect(extractCode(text)).toBe('123456'),
);
