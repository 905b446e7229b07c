import type { CollectionName, Dataset, RecordTypes } from './dataset';
import { hasDuplicateNames } from './names';
import { isProgramOpen } from './program';

export interface IntegrityViolation {
  collection: CollectionName;
  kind: 'duplicate_id' | 'duplicate_name' | 'dangling_link' | 'too_many';
}

interface ForeignKey {
  source: CollectionName;
  target: CollectionName;
  listIds(record: RecordTypes[CollectionName]): (string | null | undefined)[];
}

function defineForeignKey<Source extends CollectionName>(
  source: Source,
  target: CollectionName,
  listIds: (record: RecordTypes[Source]) => (string | null | undefined)[],
): ForeignKey {
  return { source, target, listIds };
}

const FOREIGN_KEYS = [
  defineForeignKey('profile', 'values', (profile) => profile.values),
  defineForeignKey('dayProgress', 'programs', (progress) => [progress.programId]),
  defineForeignKey('valueRatings', 'programs', (rating) => [rating.programId]),
  defineForeignKey('valueRatings', 'values', (rating) => [rating.valueId]),
  defineForeignKey('items', 'values', (item) => [item.valueLink]),
  defineForeignKey('items', 'activities', (item) => [item.replacement?.activityId]),
  defineForeignKey('itemDecisions', 'programs', (decision) => [decision.programId]),
  defineForeignKey('itemDecisions', 'items', (decision) => [decision.itemId]),
  defineForeignKey('itemDecisions', 'values', ({ first, second }) => [
    first.valueLink,
    second?.valueLink,
  ]),
  defineForeignKey('slips', 'items', (slip) => [slip.itemId]),
  defineForeignKey('activities', 'values', (activity) => [activity.valueLink]),
  defineForeignKey('activityLogs', 'activities', (log) => [log.activityId]),
  defineForeignKey('reviews', 'programs', (review) => [review.programId]),
  defineForeignKey('reviewDrafts', 'programs', (draft) => [draft.programId]),
];

function collectIds(records: readonly { id: string }[]): Set<string> {
  return new Set(records.map((record) => record.id));
}

/** Whether any record links the record of `collection` that has `id`. */
export function isLinked(dataset: Dataset, collection: CollectionName, id: string): boolean {
  return FOREIGN_KEYS.filter(({ target }) => target === collection).some(({ source, listIds }) =>
    dataset[source].some((record) => listIds(record).includes(id)),
  );
}

/** Always false once text has been quarantined, since that text may hold the target of a link. */
export function hasDanglingLink(
  dataset: Dataset,
  collection: CollectionName,
  records: readonly RecordTypes[CollectionName][],
): boolean {
  if (dataset.quarantine.length > 0) return false;
  return FOREIGN_KEYS.filter(({ source }) => source === collection).some(({ target, listIds }) => {
    const targetIds = collectIds(dataset[target]);
    return records.flatMap(listIds).some((id) => id && !targetIds.has(id));
  });
}

/** Checks the constraints that span several records, which no record schema can express. */
export function listIntegrityViolations(dataset: Dataset): IntegrityViolation[] {
  const violations: IntegrityViolation[] = [];

  for (const collection of Object.keys(dataset) as CollectionName[]) {
    if (collectIds(dataset[collection]).size < dataset[collection].length) {
      violations.push({ collection, kind: 'duplicate_id' });
    }
    if (hasDanglingLink(dataset, collection, dataset[collection])) {
      violations.push({ collection, kind: 'dangling_link' });
    }
  }
  for (const collection of ['values', 'items', 'activities'] as const) {
    if (hasDuplicateNames(dataset[collection])) {
      violations.push({ collection, kind: 'duplicate_name' });
    }
  }
  for (const collection of ['profile', 'timer'] as const) {
    if (dataset[collection].length > 1) violations.push({ collection, kind: 'too_many' });
  }
  if (dataset.programs.slice(0, -1).some(isProgramOpen)) {
    violations.push({ collection: 'programs', kind: 'too_many' });
  }
  return violations;
}
