import * as v from 'valibot';

import type { CollectionName } from '@/domain/dataset';

import { COLLECTION_NAMES, COLLECTIONS, FORMAT_VERSION, type StoredRecord } from './collections';
import { hasNewerVersion, parseJson } from './json';

const PageEnvelopeSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  records: v.array(v.unknown()),
});

export interface PageAddress {
  collection: CollectionName;
  /** Starts at 1. */
  pageNumber: number;
}

/** The records under one storage key. */
export interface Page extends PageAddress {
  records: readonly StoredRecord[];
}

/** `journal`, `journal.2`, `journal.3`. */
export function formatPageKey({ collection, pageNumber }: PageAddress): string {
  return pageNumber === 1 ? collection : `${collection}.${pageNumber}`;
}

/** Undefined when `key` is not one that `formatPageKey` produces. */
export function parsePageKey(key: string): PageAddress | undefined {
  const [, name, suffix = '1'] = /^(\w+)(?:\.([1-9]\d*))?$/.exec(key) ?? [];
  const collection = COLLECTION_NAMES.find((candidate) => candidate === name);
  const address = collection && { collection, pageNumber: Number(suffix) };
  return address && formatPageKey(address) === key ? address : undefined;
}

export function serializePage(records: readonly StoredRecord[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, records });
}

interface ParsedPage {
  status: 'valid' | 'corrupt' | 'newer_version';
  /** A corrupt page still yields the records that are valid. */
  records: StoredRecord[];
}

export function parsePage(collection: CollectionName, text: string): ParsedPage {
  const json = parseJson(text);
  if (!v.is(PageEnvelopeSchema, json)) {
    return { status: hasNewerVersion(json) ? 'newer_version' : 'corrupt', records: [] };
  }
  const records: StoredRecord[] = [];
  for (const record of json.records) {
    const result = v.safeParse(COLLECTIONS[collection].schema, record);
    if (result.success) records.push(result.output);
  }
  return { status: records.length === json.records.length ? 'valid' : 'corrupt', records };
}
