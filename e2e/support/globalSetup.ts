import { startStack } from './stack';

/** Starts the stack that a run's tests share, and returns its teardown. */
export default async function setUpSharedStack(): Promise<() => Promise<void>> {
  const { stop, ...addresses } = await startStack();
  process.env.E2E_SHARED_STACK = JSON.stringify(addresses);
  return stop;
}
