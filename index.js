import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { disconnectedBilling } from './src/services/billing';
import { createBugsnagCrashReporter } from './src/services/bugsnagCrashReporter';
import { keychainTokenStore } from './src/services/keychainTokenStore';

const services = {
  apiBaseUrl: process.env.EXPO_PUBLIC_API_URL,
  billing: disconnectedBilling,
  crashReporter: createBugsnagCrashReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY),
  tokenStore: keychainTokenStore,
};

services.crashReporter.start();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
