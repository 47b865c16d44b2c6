import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from './useRuntime';
import { useServerEvents } from './useServerEvents';
import { useSyncTriggers } from './useSyncTriggers';
import { useToast } from './useToast';

/** Keeps the account in sync, and tells the learner when the server has ended the session. */
export function useAccountLifecycle(): void {
  const { t } = useTranslation();
  const { accountDeletion, session } = useRuntime();
  const showToast = useToast();

  useSyncTriggers();
  useServerEvents();

  useEffect(
    () =>
      session.subscribe(({ expiredEmail }, previous) => {
        if (expiredEmail && previous.account) showToast(t('account.expired'), 'error');
      }),
    [session, showToast, t],
  );

  useEffect(
    () => accountDeletion.subscribe(() => showToast(t('account.deleted'))),
    [accountDeletion, showToast, t],
  );
}
