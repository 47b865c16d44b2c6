export interface CrashReporter {
  /** Called once at launch. From then on the reporter also receives unhandled errors. */
  start(): void;
  reportError(error: unknown): void;
  /** `metadata` must hold no email address, sign-in code or token. */
  leaveBreadcrumb(message: string, metadata?: Record<string, string | number>): void;
}
