import type { CoreRuntime } from './coreRuntime';

export async function loadSupportRuntime(_core: CoreRuntime) {
  return {};
}
