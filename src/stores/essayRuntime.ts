import type { CoreRuntime } from './coreRuntime';
import { loadEssayDraftStore } from './essayDraftStore';

export async function loadEssayRuntime({ database, session, accountDeletion }: CoreRuntime) {
  const essayDrafts = await loadEssayDraftStore(database);
  const listOwnedDrafts = (ownerId: string | null) =>
    essayDrafts.getState().drafts.filter((draft) => draft.ownerId === ownerId);

  // The listeners are synchronous, so they write in the transaction of the change that calls them.
  session.subscribe(({ account }) => {
    if (!account) return;
    for (const { id } of listOwnedDrafts(null)) {
      essayDrafts.updateDraft(id, { ownerId: account.userId });
    }
  });
  accountDeletion.subscribe(({ userId }) => {
    if (userId === null) return;
    for (const { id } of listOwnedDrafts(userId)) essayDrafts.removeDraft(id);
  });

  return { essayDrafts };
}
