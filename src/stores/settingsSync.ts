import type { Profile } from '../domain/types';
import type { SyncContext } from '../services/sync/syncContext';
import type { SettingsStore } from './settingsStore';
import type { UsageStore } from './usageStore';

export function getProfileEdits(settings: SettingsStore): Partial<Profile> {
  const { profile, unsyncedProfileFields } = settings.getState();
  return Object.fromEntries(unsyncedProfileFields.map((field) => [field, profile[field]]));
}

/** A field edited on this phone wins; every other field follows the server. */
export async function syncProfile(context: SyncContext, settings: SettingsStore): Promise<void> {
  let stored = await context.api.fetchProfile();
  context.assertActive();
  if (settings.getState().unsyncedProfileFields.length > 0) {
    stored = await context.api.putProfile({ ...stored, ...getProfileEdits(settings) });
    context.assertActive();
  }
  const { profile, unsyncedProfileFields } = settings.getState();
  settings.setState({
    profile: { ...stored, ...getProfileEdits(settings) },
    // A field that was edited again during the upload stays unsynced.
    unsyncedProfileFields: unsyncedProfileFields.filter(
      (field) => profile[field] !== stored[field],
    ),
  });
}

/** The higher build counter wins. */
export async function syncUsage(context: SyncContext, usage: UsageStore): Promise<void> {
  const stored = await context.api.fetchUsage();
  context.assertActive();
  const { examBuildsUsed } = usage.getState();
  if (stored.examBuildsUsed > examBuildsUsed) usage.setState(stored);
  if (stored.examBuildsUsed < examBuildsUsed) await context.api.putUsage(examBuildsUsed);
}
