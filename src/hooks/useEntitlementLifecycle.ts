import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { updateEntitlement } from '../stores/entitlementStore';
import { useAppStateChange } from './useAppStateChange';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

/** Checks the entitlement at launch and on return to the foreground. */
export function useEntitlementLifecycle(): void {
  const { t } = useTranslation();
  const { entitlement, services } = useRuntime();
  const showToast = useToast();

  async function checkEntitlement(): Promise<void> {
    const hadPremium = entitlement.getState().isPremium;
    const result = await updateEntitlement(entitlement, () =>
      services.billing.currentEntitlement(),
    );
    if (result === 'owned' && !hadPremium) showToast(t('paywall.outcomes.purchased'), 'success');
  }

  const checkAtLaunch = useEffectEvent(checkEntitlement);
  useEffect(() => void checkAtLaunch(), []);
  useAppStateChange('active', () => void checkEntitlement());
}
