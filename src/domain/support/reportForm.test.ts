import { createReport, validateReportForm } from './reportForm';

const form = { reason: 'typo', message: '', replyEmail: '' };

test.each([
  [{}, {}],
  [{ reason: null }, { reason: 'reasonMissing' }],
  [{ reason: 'other', message: ' \n' }, { message: 'messageMissing' }],
  [{ reason: 'support' }, { message: 'messageMissing' }],
  [{ replyEmail: 'ann@' }, { replyEmail: 'emailInvalid' }],
  [{ replyEmail: " ann.o'neil+exam@example.com " }, {}],
])('%j has the errors %j', (changes, expected) => {
  expect(validateReportForm({ ...form, ...changes })).toEqual(expected);
});

test('a message has at most 2,000 characters', () => {
  expect(createReport({ ...form, message: 'x'.repeat(2000) }, 'id', 'item')).toBeDefined();
  expect(createReport({ ...form, message: 'x'.repeat(2001) }, 'id', 'item')).toBeUndefined();
});

test('a report is trimmed and omits a blank address', () => {
  expect(createReport({ ...form, message: ' Typo ', replyEmail: ' ' }, 'id', 'item')).toEqual({
    id: 'id',
    itemId: 'item',
    reason: 'typo',
    message: 'Typo',
  });
});
