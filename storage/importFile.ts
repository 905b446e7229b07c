import * as v from 'valibot';

import { COLLECTION_LABELS } from '@/content/labels';
import type { CollectionName, Dataset } from '@/domain/dataset';
import { type IntegrityViolation, listIntegrityViolations } from '@/domain/integrity';
import { QuarantinedTextSchema } from '@/domain/records/quarantine';
import { ValidationError } from '@/domain/validation';
import type { PickedFile } from '@/services/files';

import { COLLECTIONS, createDataset, FORMAT_VERSION, type StoredRecord } from './collections';
import { EXPORT_FORMAT, omitUnlock } from './exportFile';
import { hasNewerVersion, parseJson } from './json';

const MAX_FILE_MEGABYTES = 50;
const BYTES_PER_MEGABYTE = 1_000_000;

const HeaderSchema = v.object({ format: v.literal(EXPORT_FORMAT) });
const EnvelopeSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  records: v.record(v.string(), v.unknown()),
});

const VIOLATION_DESCRIPTIONS: Record<IntegrityViolation['kind'], string> = {
  duplicate_id: 'a record appears twice',
  duplicate_name: 'a name appears twice',
  dangling_link: 'a record refers to something that is missing',
  too_many: 'there is more than one current record',
};

function rejectFile(message: string): never {
  throw new ValidationError({ file: message });
}

function rejectCollection(collection: CollectionName, cause: string): never {
  rejectFile(`This export is damaged: in your ${COLLECTION_LABELS[collection]}, ${cause}.`);
}

function parseEnvelope(fileText: string): Record<string, unknown> {
  // `trim` also removes a byte-order mark.
  const text = fileText.trim();
  if (text === '') rejectFile('This file is empty.');
  const json = parseJson(text);
  if (json === undefined && text.startsWith('{')) {
    rejectFile('This file is cut off or damaged. Try a fresh copy of the export.');
  }
  if (!v.is(HeaderSchema, json)) {
    rejectFile('This file is not a Fallow export, which is a JSON file saved as UTF-8.');
  }
  if (hasNewerVersion(json)) {
    rejectFile('This export comes from a newer version of Fallow. Update the app, then try again.');
  }
  if (!v.is(EnvelopeSchema, json)) {
    rejectFile('This export is damaged: its version or its records are missing.');
  }
  return json.records;
}

function parseCollection(collection: CollectionName, json: unknown): StoredRecord[] {
  const result = v.safeParse(v.array(COLLECTIONS[collection].schema), json, { abortEarly: true });
  if (result.success) return result.output;
  // Quarantined text is unreadable by definition, so it must never block the other records.
  if (collection === 'quarantine') {
    return Array.isArray(json) ? json.filter((record) => v.is(QuarantinedTextSchema, record)) : [];
  }

  const [index, field = 'content'] = v.getDotPath(result.issues[0])?.split('.') ?? [];
  if (index === undefined) rejectCollection(collection, 'the list of records is missing');
  rejectCollection(collection, `record ${Number(index) + 1} has no valid “${field}”`);
}

/** Throws a `ValidationError` whose `file` message names the cause. */
export async function readImportFile(file: PickedFile): Promise<Dataset> {
  if (file.sizeBytes > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    rejectFile(`This file is over ${MAX_FILE_MEGABYTES} MB, which is more than Fallow can read.`);
  }
  const records = parseEnvelope(await file.readText());
  const dataset = createDataset((name) =>
    parseCollection(name, records[COLLECTIONS[name].recordName]),
  );
  const [violation] = listIntegrityViolations(dataset);
  if (violation) rejectCollection(violation.collection, VIOLATION_DESCRIPTIONS[violation.kind]);
  return omitUnlock(dataset);
}
