import { useState } from 'react';

import { findById } from '@/domain/arrays';
import type { CollectionName, RecordTypes } from '@/domain/dataset';
import { getRecords } from '@/stores/records';

/** The record as it was when the screen opened, so an editor stays stable while it closes. */
export function useInitialRecord<Name extends CollectionName>(
  collection: Name,
  id: string | undefined,
): RecordTypes[Name] | undefined {
  const [record] = useState(() => findById<RecordTypes[Name]>(getRecords(collection), id));
  return record;
}
