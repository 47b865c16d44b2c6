import { uuidv7 } from 'uuidv7';

import {
  createReport,
  type ReportForm,
  type ReportFormErrors,
  validateReportForm,
} from '../../../domain/support/reportForm';
import { useLatestState } from '../../../hooks/useLatestState';
import { useRuntime } from '../../../hooks/useRuntime';
import type { SubmitOutcome } from '../../../stores/reportQueue';

interface FormState {
  form: ReportForm;
  status: 'editing' | 'invalid' | 'sending' | SubmitOutcome;
}

/** The state of a report on `itemId`, or of a support message without it. */
export function useReportForm(itemId: string | undefined) {
  const { reportQueue, session } = useRuntime();
  const isSupport = itemId === undefined;
  const [{ form, status }, store] = useLatestState<FormState>(() => ({
    status: 'editing',
    form: {
      reason: isSupport ? 'support' : null,
      message: '',
      // A report on an item stays anonymous unless the learner adds an address.
      replyEmail: (isSupport && session.getState().account?.email) || '',
    },
  }));

  function updateForm(changes: Partial<ReportForm>): void {
    store.setState((state) => ({ form: { ...state.form, ...changes } }));
  }

  /** Returns the errors that kept the form from being sent. */
  function submitForm(): ReportFormErrors {
    const state = store.getState();
    if (state.status === 'sending') return {};
    const report = createReport(state.form, uuidv7(), itemId);
    store.setState({ status: report ? 'sending' : 'invalid' });
    if (report) {
      void reportQueue.submitReport(report).then((outcome) => store.setState({ status: outcome }));
    }
    return validateReportForm(state.form);
  }

  const errors = status === 'invalid' ? validateReportForm(form) : {};
  return { form, status, errors, updateForm, submitForm };
}
