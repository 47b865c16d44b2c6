import type { CrashReporter } from '../src/services/crashReporter';

export const consoleCrashReporter: CrashReporter = {
  // A debug build already prints unhandled errors.
  start: () => console.info('Crash reports go to the console'),
  reportError: (error) => console.error(error),
  leaveBreadcrumb: (message, metadata) => console.info(message, metadata),
};
