import type { Billing } from './billing';
import type { CrashReporter } from './crashReporter';
import type { TokenStore } from './tokenStore';

/** What differs between a release and development. Each entry point hands in its own. */
export interface AppServices {
  apiBaseUrl: string;
  billing: Billing;
  crashReporter: CrashReporter;
  tokenStore: TokenStore;
}
