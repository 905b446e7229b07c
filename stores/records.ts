import { createStore, type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { CollectionName, Dataset } from '@/domain/dataset';
import type { Unsubscribe } from '@/services/appEvents';
import { COLLECTION_NAMES, mapCollections } from '@/storage/collections';

/** One store per collection, so a save re-renders only the components that read that collection. */
const collectionStores = mapCollections(() => createStore<unknown>(() => []));

function getStore<Name extends CollectionName>(name: Name): StoreApi<Dataset[Name]> {
  return collectionStores[name] as StoreApi<Dataset[Name]>;
}

export function useRecords<Name extends CollectionName>(name: Name): Dataset[Name] {
  return useStore(getStore(name));
}

/** Re-renders when a record is added or removed, but not when one is edited. */
export function useRecordIds(name: CollectionName): string[] {
  const selectIds = useShallow((records: Dataset[CollectionName]) => records.map(({ id }) => id));
  return useStore(getStore(name), selectIds);
}

export function getRecords<Name extends CollectionName>(name: Name): Dataset[Name] {
  return getStore(name).getState();
}

export function subscribeToRecords<Name extends CollectionName>(
  name: Name,
  listener: (records: Dataset[Name], previousRecords: Dataset[Name]) => void,
): Unsubscribe {
  return getStore(name).subscribe(listener);
}

export function publishDataset(dataset: Dataset): void {
  for (const name of COLLECTION_NAMES) getStore(name).setState(dataset[name], true);
}
