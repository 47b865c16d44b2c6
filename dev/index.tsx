import { AppRegistry, Platform, type RootTag } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import type { AppServices } from '../src/services/appServices';
import { disconnectedBilling } from '../src/services/billing';
import { consoleCrashReporter } from './consoleCrashReporter';
import { getApiBaseUrl } from './getApiBaseUrl';
import { storageTokenStore } from './storageTokenStore';

declare const document: { getElementById(id: string): RootTag };

const services: AppServices = {
  apiBaseUrl: getApiBaseUrl(),
  billing: disconnectedBilling,
  crashReporter: consoleCrashReporter,
  tokenStore: storageTokenStore,
};

services.crashReporter.start();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

// On a phone the native project starts the registered component.
if (Platform.OS === 'web') {
  AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
}
