import type { Profile } from '../domain/types';
import { removeDocument } from '../services/storage/documentStorage';
import { listOwnedPartitions } from '../services/sync/partitions';
import {
  type AccountStateStore,
  getAccountState,
  removeAccountState,
  updateAccountState,
} from './accountStateStore';
import type { CoreRuntime } from './coreRuntime';
import type { Session } from './sessionStore';
import { EMPTY_PROFILE } from './settingsStore';
import { getProfileEdits } from './settingsSync';

// Each transition is synchronous, and therefore one transaction.

export type Account = NonNullable<Session['account']>;
export type AccountStores = CoreRuntime & { accountStates: AccountStateStore };

/** Gives the guest's records and profile edits to `account`. */
export function startSession(stores: AccountStores, account: Account): void {
  const { accountStates, log, session, settings } = stores;
  const { userId } = account;
  const isReturning = session.getState().visibleUserId === userId;
  const edits = {
    ...getAccountState(accountStates, userId).profileEdits,
    ...getProfileEdits(settings),
  };
  for (const { id } of listOwnedPartitions(log, null)) log.updatePartition(id, { ownerId: userId });
  updateAccountState(accountStates, userId, { profileEdits: {} });
  session.setState({ account, visibleUserId: userId, expiredEmail: null });
  settings.setState(({ profile }) => ({
    hasOnboarded: true,
    profile: { ...(isReturning ? profile : EMPTY_PROFILE), ...edits },
    unsyncedProfileFields: Object.keys(edits) as (keyof Profile)[],
  }));
}

/** Drops to guest. The progress stays on screen, and what is unsynced waits for its account. */
export function endSession(stores: AccountStores, account: Account, isExpired: boolean): void {
  const { accountStates, session, settings } = stores;
  updateAccountState(accountStates, account.userId, { profileEdits: getProfileEdits(settings) });
  settings.setState({ unsyncedProfileFields: [] });
  session.setState({ account: null, expiredEmail: isExpired ? account.email : null });
}

/** Removes the signed-in account from this phone. The summary must be current. */
export function removeAccount(stores: AccountStores, { userId, email }: Account): void {
  const { accountDeletion, accountStates, database, log, session, settings, summary } = stores;
  const { exams, essays } = summary.getState();
  for (const { id } of [...exams, ...essays]) removeDocument(database, id);
  for (const { id } of listOwnedPartitions(log, userId)) log.removePartition(id);
  removeAccountState(accountStates, userId);
  settings.setState({ profile: EMPTY_PROFILE, unsyncedProfileFields: [] });
  session.setState({ account: null, visibleUserId: null, expiredEmail: null });
  accountDeletion.setState({ userId, email });
}
