import { splitIntoBatches } from '../domain/collections';

const MAX_BLOCKING_MS = 30;
const VALUES_PER_CLOCK_CHECK = 10;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Visits `values` in order, yielding to the event loop often enough to keep input responsive. */
export async function forEachWithYield<Value>(
  values: readonly Value[],
  visit: (value: Value) => void,
): Promise<void> {
  let resumedAt = performance.now();
  for (const batch of splitIntoBatches(values, VALUES_PER_CLOCK_CHECK)) {
    batch.forEach((value) => visit(value));
    if (performance.now() - resumedAt > MAX_BLOCKING_MS) {
      await yieldToEventLoop();
      resumedAt = performance.now();
    }
  }
}

/** Returns a function that runs each task after all earlier ones have settled. */
export function createTaskQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/**
 * Calls `callback` once for any number of `schedule` calls, `getDelayMs()` after the first. Later
 * calls do not postpone it, so a steady stream of them cannot starve it.
 */
export function createDelayedCall(callback: () => void, getDelayMs: () => number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
  }
  function schedule(): void {
    timer ??= setTimeout(() => {
      cancel();
      callback();
    }, getDelayMs());
  }
  return { schedule, cancel };
}
