import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/atoms/Button';
import { Notice } from '../../../components/molecules/Notice';
import { BILLING_OUTCOME_TONES } from '../../../config/billingOutcomes';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsOffline } from '../../../hooks/useIsOffline';
import type { Checkout } from '../hooks/useCheckout';

const TONE_ICONS = { success: CircleCheck, error: CircleAlert, info: Info };

export function CheckoutNotice({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const outcome = checkout.outcome ?? checkout.priceFailure;

  useAnnouncement(outcome && t(`paywall.outcomes.${outcome}`));

  if (isOffline && (outcome === undefined || outcome === 'unreachable')) {
    return <Notice tone="warning" icon={WifiOff} message={t('paywall.offline')} />;
  }
  if (outcome === undefined) return null;
  const tone = BILLING_OUTCOME_TONES[outcome];
  return <Notice tone={tone} icon={TONE_ICONS[tone]} message={t(`paywall.outcomes.${outcome}`)} />;
}

export function CheckoutButtons({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { price, priceFailure, runningRequest, outcome, sendRequest, reloadPrice } = checkout;

  function renderMainButton() {
    if (priceFailure === 'noStore' || outcome === 'pending') {
      const label = t('paywall.continueFree');
      return <Button variant="accent" label={label} onPress={() => navigation.goBack()} />;
    }
    if (priceFailure === 'unreachable') {
      const label = t('common.retry');
      return <Button variant="accent" icon={RefreshCw} label={label} onPress={reloadPrice} />;
    }
    return (
      <Button
        variant="accent"
        label={price ? t('paywall.buy', { price }) : t('paywall.buyWithoutPrice')}
        isDisabled={price === undefined || runningRequest === 'restore'}
        isLoading={runningRequest === 'purchase'}
        onPress={() => sendRequest('purchase')}
      />
    );
  }

  return (
    <>
      {renderMainButton()}
      {priceFailure !== 'noStore' && (
        <Button
          variant="ghost"
          label={t('paywall.restore')}
          isDisabled={runningRequest === 'purchase'}
          isLoading={runningRequest === 'restore'}
          onPress={() => sendRequest('restore')}
        />
      )}
    </>
  );
}
