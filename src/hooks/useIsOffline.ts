import { useNetInfo } from '@react-native-community/netinfo';

/** For wording only. It can be wrong, so it must never stop a request. */
export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
