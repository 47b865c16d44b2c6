import Bugsnag, { type Breadcrumb, type Event } from '@bugsnag/react-native';

import type { CrashReporter } from './crashReporter';

/** An email address, a JSON Web Token or a six-digit sign-in code. */
const PERSONAL_DATA_PATTERN = /[^\s@"'<>]+@[^\s@"'<>]+|eyJ[\w.-]+|\b\d{3} ?\d{3}\b/g;

/** Console output and request URLs can hold personal data. `manual` is `leaveBreadcrumb`. */
function isBreadcrumbAllowed({ type }: Breadcrumb): boolean {
  return type === 'manual' || type === 'state';
}

function redactEvent(event: Event): void {
  for (const error of event.errors) {
    error.errorMessage = error.errorMessage.replace(PERSONAL_DATA_PATTERN, '[redacted]');
  }
}

/** Without `apiKey` the native client is not started, and every call does nothing. */
export function createBugsnagCrashReporter(apiKey: string | undefined): CrashReporter {
  return {
    start() {
      if (!apiKey) return;
      try {
        Bugsnag.start({ onBreadcrumb: isBreadcrumbAllowed, onError: redactEvent });
      } catch (error) {
        console.warn('Crash reports are off: the native Bugsnag client is not running', error);
      }
    },
    reportError(error) {
      if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : String(error));
    },
    leaveBreadcrumb(message, metadata) {
      if (Bugsnag.isStarted()) Bugsnag.leaveBreadcrumb(message, metadata);
    },
  };
}
