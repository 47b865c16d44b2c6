import { NativeModules, Platform } from 'react-native';

const API_PORT = 8080;

interface SourceCodeModule {
  getConstants(): { scriptURL: string };
}

declare const location: { href: string };

function getBundleUrl(): string {
  if (Platform.OS === 'web') return location.href;
  return (NativeModules.SourceCode as SourceCodeModule).getConstants().scriptURL;
}

/** EXPO_PUBLIC_API_URL, or else the API's port on the host that served the bundle. */
export function getApiBaseUrl(): string {
  return (
    process.env.EXPO_PUBLIC_API_URL || `http://${new URL(getBundleUrl()).hostname}:${API_PORT}`
  );
}
