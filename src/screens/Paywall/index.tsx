import { StackActions } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/atoms/Button';
import { IconTile } from '../../components/atoms/IconTile';
import { Stack } from '../../components/atoms/Layout';
import { Text } from '../../components/atoms/Text';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { NavyScreen } from '../../components/templates/NavyScreen';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useHasPremium } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import type { Destination, ScreenProps } from '../../navigation/types';
import { Benefits } from './components/Benefits';
import { CheckoutButtons, CheckoutNotice } from './components/CheckoutActions';
import { PriceCard } from './components/PriceCard';
import { useCheckout } from './hooks/useCheckout';

/** On a shorter window the emblem would push the benefits out of view. */
const MIN_EMBLEM_HEIGHT = 720;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const hasPremium = useHasPremium();
  const checkout = useCheckout();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_EMBLEM_HEIGHT;
  const isTablet = useIsTablet();
  const destination = route.params?.destination;

  const openDestination = useEffectEvent(({ name, params }: Destination) => {
    showToast(t('paywall.outcomes.purchased'), 'success');
    navigation.dispatch(StackActions.replace(name, params));
  });
  useEffect(() => {
    if (hasPremium && destination) openDestination(destination);
  }, [hasPremium, destination]);

  const isUnlockedHere = checkout.outcome === 'purchased' || checkout.outcome === 'owned';
  const footer = hasPremium ? (
    <>
      {isUnlockedHere && !destination && <CheckoutNotice checkout={checkout} />}
      <Button variant="accent" label={t('common.done')} onPress={() => navigation.goBack()} />
    </>
  ) : (
    <>
      <CheckoutNotice checkout={checkout} />
      <CheckoutButtons checkout={checkout} />
    </>
  );

  return (
    <NavyScreen header={<ScreenHeader leaveAction="close" />} footer={footer}>
      <Stack gap={isTall ? 'xl' : 'lg'} style={isTablet && styles.centered}>
        <Stack gap="lg">
          {isTall && <IconTile icon={hasPremium ? Check : Crown} tone="brand" size={60} />}
          <Text role="heading" variant={isTall ? 'display' : 'title'}>
            {t(hasPremium ? 'paywall.ownedHeadline' : 'paywall.headline')}
          </Text>
        </Stack>
        <Benefits />
        {!hasPremium && !checkout.priceFailure && <PriceCard price={checkout.price} />}
      </Stack>
    </NavyScreen>
  );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
