import type { components } from '../../services/api/schema.gen';
import { normalizeEmail } from '../signIn';

export type Report = components['schemas']['Report'];

export const ITEM_REASONS = ['wrong_answer', 'outdated', 'unclear', 'typo', 'other'] as const;

// The API's limit on `Report`.
export const MAX_MESSAGE_LENGTH = 2000;

export interface ReportForm {
  reason: Report['reason'] | null;
  message: string;
  replyEmail: string;
}

export interface ReportFormErrors {
  reason?: 'reasonMissing';
  message?: 'messageMissing' | 'messageTooLong';
  replyEmail?: 'emailInvalid';
}

/** These reasons tell an editor nothing without a message. */
export function isMessageRequired(reason: ReportForm['reason']): boolean {
  return reason === 'other' || reason === 'support';
}

export function validateReportForm(form: ReportForm): ReportFormErrors {
  const message = form.message.trim();
  const replyEmail = form.replyEmail.trim();
  const errors: ReportFormErrors = {};
  if (form.reason === null) errors.reason = 'reasonMissing';
  if (message === '' && isMessageRequired(form.reason)) errors.message = 'messageMissing';
  if (message.length > MAX_MESSAGE_LENGTH) errors.message = 'messageTooLong';
  if (replyEmail !== '' && normalizeEmail(replyEmail) === null) errors.replyEmail = 'emailInvalid';
  return errors;
}

/** Returns undefined if `form` has an error. Without `itemId`, the report is a support message. */
export function createReport(form: ReportForm, id: string, itemId?: string): Report | undefined {
  if (form.reason === null || Object.keys(validateReportForm(form)).length > 0) return undefined;
  return {
    id,
    itemId,
    reason: form.reason,
    message: form.message.trim(),
    replyEmail: form.replyEmail.trim() || undefined,
  };
}
