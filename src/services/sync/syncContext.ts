import type { ProgressSummary } from '../../domain/progressSummary';
import type { AccountApi } from '../api/accountApi';
import type { Database } from '../storage/database';
import type { ProgressLog } from '../storage/progressLog';

/** How much of an account's history on the server this phone holds. */
export interface Checkpoint {
  cursor: string | null;
  resetGeneration: number;
}

/** What one sync works with. It is bound to the user and the token that it started with. */
export interface SyncContext {
  userId: string;
  api: AccountApi;
  database: Database;
  log: ProgressLog;
  summary: { getState(): ProgressSummary; refresh(): Promise<void> };
  getCheckpoint(): Checkpoint;
  setCheckpoint(checkpoint: Checkpoint): void;
  /** Throws once the session has ended. Call it between an `await` and a write. */
  assertActive(): void;
}
