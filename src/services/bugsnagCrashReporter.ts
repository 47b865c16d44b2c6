import Bugsnag from '@bugsnag/react-native';

import type { CrashReporter } from './crashReporter';

/** Without `apiKey` the native client is not started, and every call does nothing. */
export function createBugsnagCrashReporter(apiKey: string | undefined): CrashReporter {
  return {
    start() {
      if (apiKey) Bugsnag.start();
    },
    reportError(error) {
      if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : String(error));
    },
    leaveBreadcrumb(message, metadata) {
      if (Bugsnag.isStarted()) Bugsnag.leaveBreadcrumb(message, metadata);
    },
  };
}
