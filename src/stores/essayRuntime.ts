import type { CoreRuntime } from './coreRuntime';

export async function loadEssayRuntime(_core: CoreRuntime) {
  return {};
}
