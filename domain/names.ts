import { findById } from './arrays';
import { collapseWhitespace } from './fields';
import { ValidationError } from './validation';

interface Named {
  name: string;
}

interface ArchivableRecord extends Named {
  id: string;
  archived: boolean;
}

function normalizeName(name: string): string {
  return collapseWhitespace(name).normalize('NFKC').toLowerCase();
}

/** Ignores case, spacing and Unicode normalization form. */
export function findByName<Item extends Named>(
  items: readonly Item[],
  name: string,
): Item | undefined {
  const normalizedName = normalizeName(name);
  return items.find((item) => normalizeName(item.name) === normalizedName);
}

/** The record can be missing only when its page was corrupt and has been quarantined. */
export function getNameById(records: readonly (Named & { id: string })[], id: string): string {
  return findById(records, id)?.name ?? 'Unnamed';
}

/** Another record of `records` that has the name of `record`. */
export function findNameConflict<Item extends Named & { id: string }>(
  records: readonly Item[],
  record: Item,
): Item | undefined {
  const otherRecords = records.filter(({ id }) => id !== record.id);
  return findByName(otherRecords, record.name);
}

export function hasDuplicateNames(items: readonly Named[]): boolean {
  return new Set(items.map((item) => normalizeName(item.name))).size < items.length;
}

export function excludeArchived<Item extends ArchivableRecord>(records: readonly Item[]): Item[] {
  return records.filter((record) => !record.archived);
}

/**
 * Keeps names unique. A new `record` with the name of an archived one takes its id, which restores
 * it. Any other conflict throws a `ValidationError`.
 */
export function resolveNameConflict<Item extends ArchivableRecord>(
  records: readonly Item[],
  record: Item,
): Item {
  const conflict = findNameConflict(records, record);
  if (!conflict) return record;
  if (!conflict.archived) {
    throw new ValidationError({ name: `${conflict.name} is already on your list.` });
  }
  if (findById(records, record.id)) {
    throw new ValidationError({
      name: `Your past records use the name ${conflict.name}. Add it again to bring it back, or choose another name.`,
    });
  }
  return { ...record, id: conflict.id };
}
