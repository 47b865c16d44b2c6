import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { BILLING_OUTCOME_TONES } from '../config/billingOutcomes';
import { updateEntitlement } from '../stores/entitlementStore';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

/** Asks the store for an earlier purchase, and shows the outcome as a toast. */
export function useRestorePurchase(): { restorePurchase: () => void; isRestoring: boolean } {
  const { t } = useTranslation();
  const { entitlement, services } = useRuntime();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => updateEntitlement(entitlement, () => services.billing.restore()),
    onSuccess: (outcome) =>
      showToast(t(`paywall.outcomes.${outcome}`), BILLING_OUTCOME_TONES[outcome]),
  });
  return { restorePurchase: () => mutate(), isRestoring: isPending };
}
