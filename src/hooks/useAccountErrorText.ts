import { useTranslation } from 'react-i18next';

import { MS_PER_MINUTE } from '../domain/dates';
import { getApiFailure } from '../services/api/apiError';
import { isConnectionError } from '../services/api/httpClient';

/** Returns a function that tells the learner why an account request failed. */
export function useAccountErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (isConnectionError(error)) return t('account.errors.connection');
    const { status, errorCode, retryAfterMs } = getApiFailure(error);
    if (status === 429) {
      const count = Math.max(Math.ceil(retryAfterMs / MS_PER_MINUTE), 1);
      return t('account.errors.rateLimited', { count });
    }
    switch (errorCode) {
      case 'code_incorrect':
        return t('account.errors.codeIncorrect');
      case 'code_expired':
        return t('account.errors.codeExpired');
      case 'mail_unavailable':
        return t('account.errors.mailUnavailable');
      default:
        return t('account.errors.unknown');
    }
  };
}
