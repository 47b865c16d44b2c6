import type { CoreRuntime } from './coreRuntime';
import { loadExhibitStore } from './exhibitStore';
import { loadReportQueue } from './reportQueue';

export async function loadSupportRuntime(core: CoreRuntime) {
  const [reportQueue, exhibits] = await Promise.all([
    loadReportQueue(core),
    loadExhibitStore(core),
  ]);
  return { reportQueue, exhibits };
}
