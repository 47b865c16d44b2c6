import type { AppServices } from '../services/appServices';
import type { KeyValueStorage } from '../services/storage/database';
import { loadAccountRuntime } from './accountRuntime';
import { loadCoreRuntime } from './coreRuntime';
import { loadEssayRuntime } from './essayRuntime';
import { loadExamRuntime } from './examRuntime';
import { loadSupportRuntime } from './supportRuntime';

/** All of the app's state. Screens render only once it has loaded, so nothing writes before. */
export type AppRuntime = Awaited<ReturnType<typeof loadAppRuntime>>;

export async function loadAppRuntime(services: AppServices, storage: KeyValueStorage) {
  const core = await loadCoreRuntime(services, storage);
  const [account, exams, essays, support] = await Promise.all([
    loadAccountRuntime(core),
    loadExamRuntime(core),
    loadEssayRuntime(core),
    loadSupportRuntime(core),
  ]);
  return { ...core, ...account, ...exams, ...essays, ...support };
}
