import { getApiFailure } from '../api/apiError';
import { pullProgress } from './pullProgress';
import { pushProgress } from './pushProgress';
import type { SyncContext } from './syncContext';

async function pullThenPush(context: SyncContext): Promise<void> {
  try {
    await pullProgress(context);
  } finally {
    await context.summary.refresh();
  }
  await pushProgress(context);
}

export async function syncProgress(context: SyncContext): Promise<void> {
  try {
    await pullThenPush(context);
  } catch (error) {
    if (getApiFailure(error).errorCode !== 'reset_generation_mismatch') throw error;
    // Another device reset the account between the pull and the push.
    await pullThenPush(context);
  }
}
