import type { KeyValueStorage } from '@/services/storage';

import { Database } from './Database';
import { formatPageKey, type Page, type PageAddress, parsePage, parsePageKey } from './pages';
import { recoverKeys } from './replace';

export type LoadProblem =
  | { kind: 'read_failed'; page?: Page; rawText?: undefined }
  | { kind: 'corrupt' | 'newer_version'; page: Page; rawText: string };

export interface LoadResult {
  /** Holds every readable record. It must not be written to while there are `problems`. */
  database: Database;
  problems: LoadProblem[];
}

async function loadPage(
  storage: KeyValueStorage,
  address: PageAddress,
): Promise<{ page: Page; problem?: LoadProblem }> {
  const emptyPage = { ...address, records: [] };
  let rawText: string | null;
  try {
    rawText = await storage.getItem(formatPageKey(address));
  } catch {
    return { page: emptyPage, problem: { kind: 'read_failed', page: emptyPage } };
  }
  if (rawText === null) return { page: emptyPage };

  const { status, records } = parsePage(address.collection, rawText);
  const page = { ...address, records };
  return status === 'valid' ? { page } : { page, problem: { kind: status, page, rawText } };
}

/** Never rejects: every failure is reported in `problems`. */
export async function loadDatabase(storage: KeyValueStorage): Promise<LoadResult> {
  let keys: readonly string[];
  try {
    keys = await recoverKeys(storage);
  } catch {
    return { database: new Database(storage, []), problems: [{ kind: 'read_failed' }] };
  }
  const addresses = keys
    .flatMap((key) => parsePageKey(key) ?? [])
    .sort((first, second) => first.pageNumber - second.pageNumber);
  // One read per key: on Android a single unreadable row fails a whole batch.
  const results = await Promise.all(addresses.map((address) => loadPage(storage, address)));
  const pages = results.map(({ page }) => page);
  return {
    database: new Database(storage, pages),
    problems: results.flatMap(({ problem }) => problem ?? []),
  };
}
