import type { Dataset } from '@/domain/dataset';
import type { KeyValueStorage } from '@/services/storage';

import { COLLECTION_NAMES, COLLECTIONS, FORMAT_VERSION } from './collections';
import { formatPageKey, parsePageKey, serializePage } from './pages';

/** While this key exists the pages are incomplete, and the next load removes all of them. */
const ERASE_MARKER_KEY = 'erasePending';

async function removeAllPages(storage: KeyValueStorage): Promise<void> {
  for (const key of await storage.getAllKeys()) {
    if (parsePageKey(key)) await storage.removeItem(key);
  }
}

/**
 * Replaces every stored record with `dataset`. An interruption leaves the app empty at the next
 * load, which both finishes a Delete all data and undoes an import.
 */
export async function replaceDataset(storage: KeyValueStorage, dataset: Dataset): Promise<void> {
  await storage.setItem(ERASE_MARKER_KEY, JSON.stringify({ version: FORMAT_VERSION }));
  await removeAllPages(storage);
  for (const collection of COLLECTION_NAMES) {
    const { pageSize } = COLLECTIONS[collection];
    const records = dataset[collection];
    for (let offset = 0; offset < records.length; offset += pageSize) {
      await storage.setItem(
        formatPageKey({ collection, pageNumber: offset / pageSize + 1 }),
        serializePage(records.slice(offset, offset + pageSize)),
      );
    }
  }
  await storage.removeItem(ERASE_MARKER_KEY);
}

/** Completes any pending erase, and resolves to the keys that remain to be loaded. */
export async function recoverKeys(storage: KeyValueStorage): Promise<readonly string[]> {
  const keys = await storage.getAllKeys();
  if (!keys.includes(ERASE_MARKER_KEY)) return keys;
  await removeAllPages(storage);
  await storage.removeItem(ERASE_MARKER_KEY);
  return [];
}
