import { create } from 'zustand';

import { requireDefined } from '@/domain/assertions';
import type { ClockReading } from '@/domain/dates';
import type { Database } from '@/storage/Database';
import { loadDatabase, type LoadResult } from '@/storage/load';

import { createTaskQueue } from './async';
import { refreshToday } from './clock';
import { publishDataset } from './records';
import { getServices } from './services';

/** `loadResult` is undefined until the first load has ended. */
export const useDatabaseStore = create<{ loadResult?: LoadResult }>(() => ({}));

/** Every access to storage goes through this queue. */
const enqueueTask = createTaskQueue();

/** Undefined while a write could overwrite data that has not been read. */
export function getWritableDatabase(): Database | undefined {
  const { loadResult } = useDatabaseStore.getState();
  return loadResult?.problems.length === 0 ? loadResult.database : undefined;
}

async function loadRecords(): Promise<void> {
  const loadResult = await loadDatabase(getServices().storage);
  publishDataset(loadResult.database.dataset);
  useDatabaseStore.setState({ loadResult });
}

export function openDatabase(): Promise<void> {
  return enqueueTask(loadRecords);
}

/**
 * Runs `mutation` after every earlier one, so the rules that it checks see current records. It
 * resolves once its writes have, and the stores show nothing that has not been written.
 *
 * The app can be killed between two writes. A mutation therefore writes the target of a link
 * before the link, and removes a link before its target.
 */
export function runMutation<Result>(
  mutation: (database: Database, now: ClockReading) => Promise<Result>,
): Promise<Result> {
  const database = getWritableDatabase();
  return enqueueTask(async () => {
    // A mutation that was queued behind Delete all data must not bring a record back.
    if (!database || database !== getWritableDatabase()) {
      throw new Error('The database is not writable, or was replaced while the mutation waited');
    }
    try {
      await database.restoreDirtyPage();
      return await mutation(database, refreshToday());
    } finally {
      publishDataset(database.dataset);
    }
  });
}

/** Runs `query` after every earlier mutation, also when the load had problems. */
export function runQuery<Result>(
  query: (loadResult: LoadResult) => Result | Promise<Result>,
): Promise<Result> {
  return enqueueTask(async () =>
    query(requireDefined(useDatabaseStore.getState().loadResult, 'loadResult')),
  );
}

/** For a `task` that rewrites storage as a whole. Reloads afterwards, even if `task` rejects. */
export function runMaintenance(task: (loadResult: LoadResult) => Promise<void>): Promise<void> {
  return runQuery((loadResult) => task(loadResult).finally(loadRecords));
}
