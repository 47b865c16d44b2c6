import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppRegistry, Platform, type RootTag } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import type { AppServices } from '../src/services/appServices';
import { deviceStorage } from '../src/services/storage/deviceStorage';
import { consoleCrashReporter } from './consoleCrashReporter';
import { FakeBilling } from './FakeBilling';
import { FakeStorePanel } from './FakeStorePanel';
import { getApiBaseUrl } from './getApiBaseUrl';
import { storageTokenStore } from './storageTokenStore';

declare const document: { getElementById(id: string): RootTag };

const billing = new FakeBilling({
  accountStorage: createAsyncStorage('pincite-dev-store'),
  appStorage: deviceStorage,
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
});

const services: AppServices = {
  apiBaseUrl: getApiBaseUrl(),
  billing,
  crashReporter: consoleCrashReporter,
  tokenStore: storageTokenStore,
};

services.crashReporter.start();

function Root() {
  return (
    <>
      <App services={services} />
      <FakeStorePanel billing={billing} />
    </>
  );
}

AppRegistry.registerComponent(appName, () => Root);

// On a phone the native project starts the registered component.
if (Platform.OS === 'web') {
  AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
}
