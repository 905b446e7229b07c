import { replaceDataset } from '@/storage/replace';

/** The storage keys and values that hold `dataset`, written by the app's own storage layer. */
export async function createStorageEntries(dataset) {
  const entries = {};
  const storage = {
    getAllKeys: async () => Object.keys(entries),
    setItem: async (key, value) => (entries[key] = value),
    removeItem: async (key) => delete entries[key],
  };
  await replaceDataset(storage, dataset);
  return entries;
}
