import { getApiFailure } from '../services/api/apiError';
import { isConnectionError } from '../services/api/httpClient';
import type { SyncContext } from '../services/sync/syncContext';
import { syncProgress } from '../services/sync/syncProgress';
import { getBackoffMs } from '../services/sync/backoff';
import { type AccountService, SessionEndedError } from './accountService';
import type { CoreRuntime } from './coreRuntime';
import { syncProfile, syncUsage } from './settingsSync';

const MAX_RETRY_AFTER_MS = 3_600_000;

/** Runs one sync at a time, and keeps the backoff between failed ones. */
export class SyncRunner {
  /** How long to wait after the latest failure. */
  retryDelayMs = 0;

  private failureCount = 0;
  private retryAfter = { deadline: 0, error: undefined as unknown };
  private areSettingsStale = true;
  private lastRun: Promise<unknown> = Promise.resolve();
  private nextRun: Promise<void> | undefined;

  constructor(
    private readonly core: CoreRuntime,
    private readonly accountService: AccountService,
  ) {
    core.session.subscribe(() => {
      this.failureCount = 0;
      this.invalidateSettings();
    });
  }

  /** Makes the next sync include the profile and the build counter. */
  invalidateSettings(): void {
    this.areSettingsStale = true;
  }

  /** Resolves after a sync that started after this call. Calls during a sync share the next one. */
  run(): Promise<void> {
    this.nextRun ??= this.lastRun.then(() => {
      this.nextRun = undefined;
      return this.attemptSync();
    });
    this.lastRun = this.nextRun.catch(() => undefined);
    return this.nextRun;
  }

  private async attemptSync(): Promise<void> {
    if (performance.now() < this.retryAfter.deadline) throw this.retryAfter.error;
    try {
      await this.accountService.runTask((context) => this.syncAccount(context));
      this.failureCount = 0;
    } catch (error) {
      if (error instanceof SessionEndedError) return;
      this.recordFailure(error);
      throw error;
    }
  }

  private async syncAccount(context: SyncContext): Promise<void> {
    const { settings, summary, usage } = this.core;
    await syncProgress(context);
    await summary.saveSnapshotIfStale();
    if (!this.areSettingsStale) return;
    this.areSettingsStale = false;
    await syncUsage(context, usage);
    await syncProfile(context, settings);
  }

  private recordFailure(error: unknown): void {
    const { status, errorCode, retryAfterMs } = getApiFailure(error);
    const requestedDelayMs = Math.min(retryAfterMs, MAX_RETRY_AFTER_MS);
    this.invalidateSettings();
    this.failureCount += 1;
    this.retryAfter = { deadline: performance.now() + requestedDelayMs, error };
    this.retryDelayMs = requestedDelayMs + getBackoffMs(this.failureCount, Math.random);
    // An error's message can quote a request or a response, so only its class is recorded.
    const errorName = error instanceof Error ? error.name : 'unknown';
    this.core.services.crashReporter.leaveBreadcrumb('Sync failed', {
      cause: errorCode ?? status ?? (isConnectionError(error) ? 'connection' : errorName),
      failureCount: this.failureCount,
    });
  }
}
