import type { Database } from '@/storage/Database';

import { runMutation } from './database';

type DraftMutation = (database: Database) => Promise<void>;

const latestMutations = new Map<string, DraftMutation>();

/** Skips `mutation` if a later one for `draftId` is queued, so typing never builds up a backlog. */
export function runDraftMutation(draftId: string, mutation: DraftMutation): Promise<void> {
  latestMutations.set(draftId, mutation);
  return runMutation(async (database) => {
    if (latestMutations.get(draftId) !== mutation) return;
    latestMutations.delete(draftId);
    await mutation(database);
  });
}
