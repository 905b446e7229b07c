import type { Dataset } from '@/domain/dataset';
import type { Timestamp } from '@/domain/dates';

import { COLLECTION_NAMES, COLLECTIONS, FORMAT_VERSION } from './collections';

export const EXPORT_FORMAT = 'fallow-export';

/** The unlock belongs to a store account, so no file may carry it. */
export function omitUnlock(dataset: Dataset): Dataset {
  return {
    ...dataset,
    profile: dataset.profile.map((each) => ({ ...each, unlocked: false, unlockCheckedAt: null })),
  };
}

export function serializeExport(dataset: Dataset, exportedAt: Timestamp): string {
  const portableDataset = omitUnlock(dataset);
  const records = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [COLLECTIONS[name].recordName, portableDataset[name]]),
  );
  const file = { format: EXPORT_FORMAT, version: FORMAT_VERSION, exportedAt, records };
  return JSON.stringify(file, null, 2);
}
