import type { CoreRuntime } from './coreRuntime';

export async function loadAccountRuntime(_core: CoreRuntime) {
  return {};
}
