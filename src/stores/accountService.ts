import { createAccountApi } from '../services/api/accountApi';
import { getApiFailure } from '../services/api/apiError';
import { verifyCode } from '../services/api/authApi';
import { createTaskQueue } from '../services/scheduling';
import { clearAnswers } from '../services/sync/clearAnswers';
import { applyReset } from '../services/sync/pullProgress';
import type { SyncContext } from '../services/sync/syncContext';
import { syncProgress } from '../services/sync/syncProgress';
import { getAccountState, updateAccountState } from './accountStateStore';
import {
  type Account,
  type AccountStores,
  endSession,
  removeAccount,
  startSession,
} from './sessionTransitions';

/** The session that a task was started in has ended. */
export class SessionEndedError extends Error {}

/** Signs in and out, and runs the signed-in account's requests one task at a time. */
export class AccountService {
  private readonly enqueueTask = createTaskQueue();
  /** Orders keychain calls, so that a slow `clearToken` cannot remove the next account's token. */
  private readonly enqueueTokenCall = createTaskQueue();
  /** Orders sign-ins, so that each starts as a guest even if a slow one is still verifying. */
  private readonly enqueueSignIn = createTaskQueue();
  private sessionController = new AbortController();

  constructor(private readonly stores: AccountStores) {}

  /** Null for a guest. */
  async getToken(): Promise<string | null> {
    if (!this.stores.session.getState().account) return null;
    return this.enqueueTokenCall(() => this.stores.services.tokenStore.getToken());
  }

  /** `email` must be normalized. */
  async signIn(email: string, code: string): Promise<void> {
    const { database, http, services, summary } = this.stores;
    await this.enqueueSignIn(async () => {
      void this.signOut();
      // A sign-out must be on disk, or a restart would pair its account with the new token.
      await database.flush();
      const { token, userId } = await verifyCode(http, email, code);
      await this.enqueueTokenCall(() => services.tokenStore.setToken(token));
      startSession(this.stores, { userId, email });
    });
    await summary.refresh();
  }

  /** Takes effect at once. The returned promise waits for the server, and never rejects. */
  async signOut(): Promise<void> {
    const { account } = this.stores.session.getState();
    if (!account) return;
    const readingToken = this.getToken().catch(() => null);
    this.closeSession(() => endSession(this.stores, account, false));
    const token = await readingToken;
    if (token === null) return;
    // Offline, the token is only discarded, and expires on the server.
    await createAccountApi(this.stores.http, token)
      .revokeToken()
      .catch(() => undefined);
  }

  /** `resetId` makes a repeated request for the same confirmation harmless. */
  async resetProgress(resetId: string): Promise<void> {
    const { log, session } = this.stores;
    if (session.getState().account) {
      await this.runTask(async (context) => {
        // A reset spares unsynced records that were made as a guest, so none may be left.
        await syncProgress(context);
        await applyReset(context, await context.api.resetProgress(resetId));
      });
    } else {
      const beforeCommit = () => session.setState({ visibleUserId: null });
      await clearAnswers(log, { ownerId: null, beforeCommit });
    }
    await this.rebuildSummary();
  }

  async deleteAccount(): Promise<void> {
    try {
      await this.runTask(async (context, account) => {
        await context.api.deleteAccount();
        context.assertActive();
        await this.handleDeletion(account);
      });
    } catch (error) {
      if (getApiFailure(error).errorCode !== 'account_deleted') throw error;
    }
  }

  /**
   * Runs `task` for the account that is signed in now, after every earlier task. A 401 ends that
   * session. Once it has ended, the task rejects with `SessionEndedError` and writes nothing.
   */
  runTask(task: (context: SyncContext, account: Account) => Promise<void>): Promise<void> {
    const { account } = this.stores.session.getState();
    const { signal } = this.sessionController;
    if (!account) return Promise.reject(new SessionEndedError('No account is signed in'));
    const expireSession = () => this.closeSession(() => endSession(this.stores, account, true));
    function assertActive(): void {
      if (signal.aborted) throw new SessionEndedError('The session ended during the task');
    }

    return this.enqueueTask(async () => {
      const token = await this.getToken();
      // A phone restored from a backup has the session but not the keychain entry.
      if (token === null && !signal.aborted) expireSession();
      assertActive();
      const api = createAccountApi(this.stores.http, token as string, signal);
      try {
        await task({ ...this.createStorageContext(account), api, assertActive }, account);
      } catch (error) {
        assertActive();
        const { status, errorCode } = getApiFailure(error);
        if (errorCode === 'account_deleted') await this.handleDeletion(account);
        else if (status === 401) expireSession();
        throw error;
      }
    });
  }

  private createStorageContext({ userId }: Account): Omit<SyncContext, 'api' | 'assertActive'> {
    const { accountStates, database, log, summary } = this.stores;
    return {
      userId,
      database,
      log,
      summary,
      getCheckpoint: () => getAccountState(accountStates, userId).checkpoint,
      setCheckpoint: (checkpoint) => updateAccountState(accountStates, userId, { checkpoint }),
    };
  }

  private closeSession(applyTransition: () => void): void {
    const { crashReporter, tokenStore } = this.stores.services;
    this.sessionController.abort();
    this.sessionController = new AbortController();
    applyTransition();
    this.enqueueTokenCall(() => tokenStore.clearToken()).catch((error: unknown) =>
      crashReporter.reportError(error),
    );
  }

  private handleDeletion(account: Account): Promise<void> {
    this.closeSession(() => removeAccount(this.stores, account));
    return this.rebuildSummary();
  }

  /** Also replaces the snapshot, which still describes the removed records. */
  private async rebuildSummary(): Promise<void> {
    await this.stores.summary.refresh();
    await this.stores.summary.saveSnapshotIfStale();
  }
}
