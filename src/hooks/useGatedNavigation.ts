import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';

import { canOpen } from '../domain/access';
import type { Destination } from '../navigation/types';
import { useAppNavigation } from './useAppNavigation';
import { useHasPremium } from './useStores';

/** Returns a function that opens `destination`, or the Paywall first if `resource` is locked. */
export function useGatedNavigation() {
  const navigation = useAppNavigation();
  const hasPremium = useHasPremium();
  return useCallback(
    (resource: { isPremium: boolean }, destination: Destination) => {
      if (canOpen(resource, hasPremium)) {
        navigation.dispatch(CommonActions.navigate(destination.name, destination.params));
      } else {
        navigation.navigate('Paywall', { destination });
      }
    },
    [navigation, hasPremium],
  );
}
