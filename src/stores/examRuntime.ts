import type { CoreRuntime } from './coreRuntime';

export async function loadExamRuntime(_core: CoreRuntime) {
  return {};
}
