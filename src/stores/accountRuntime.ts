import { AccountService } from './accountService';
import { loadAccountStateStore } from './accountStateStore';
import type { CoreRuntime } from './coreRuntime';
import { SyncRunner } from './syncRunner';

export async function loadAccountRuntime(core: CoreRuntime) {
  const accountStates = await loadAccountStateStore(core.database);
  const service = new AccountService({ ...core, accountStates });
  return { accounts: { service, syncRunner: new SyncRunner(core, service) } };
}
