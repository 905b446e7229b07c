import type * as v from 'valibot';

import type { CollectionName, Dataset, RecordTypes } from '@/domain/dataset';
import { ActivityLogSchema, OfflineActivitySchema } from '@/domain/records/activities';
import { ItemDecisionSchema, SlipSchema, TechItemSchema } from '@/domain/records/inventory';
import { JournalDraftSchema, JournalEntrySchema } from '@/domain/records/journal';
import { ProfileSchema, ValueSchema } from '@/domain/records/profile';
import { DayProgressSchema, ProgramSchema, ValueRatingSchema } from '@/domain/records/program';
import { QuarantinedTextSchema } from '@/domain/records/quarantine';
import { ReviewDraftSchema, WeeklyReviewSchema } from '@/domain/records/review';
import { SolitudeSessionSchema, SolitudeTimerSchema } from '@/domain/records/solitude';

/** The version of both the stored pages and the export file. */
export const FORMAT_VERSION = 1;

export type StoredRecord = RecordTypes[CollectionName];

interface Collection<Item> {
  /** The collection's key in the export file. */
  recordName: string;
  schema: v.GenericSchema<unknown, Item>;
  /**
   * Records per storage key. A full page of the largest valid records stays under 1 MB, because
   * Android cannot read back a much larger value.
   */
  pageSize: number;
}

export const COLLECTIONS: { [Name in CollectionName]: Collection<RecordTypes[Name]> } = {
  profile: { recordName: 'Profile', schema: ProfileSchema, pageSize: 1 },
  values: { recordName: 'Value', schema: ValueSchema, pageSize: 200 },
  programs: { recordName: 'Program', schema: ProgramSchema, pageSize: 15 },
  dayProgress: { recordName: 'DayProgress', schema: DayProgressSchema, pageSize: 150 },
  valueRatings: { recordName: 'ValueRating', schema: ValueRatingSchema, pageSize: 150 },
  items: { recordName: 'TechItem', schema: TechItemSchema, pageSize: 150 },
  itemDecisions: { recordName: 'ItemDecision', schema: ItemDecisionSchema, pageSize: 100 },
  slips: { recordName: 'Slip', schema: SlipSchema, pageSize: 150 },
  journal: { recordName: 'JournalEntry', schema: JournalEntrySchema, pageSize: 30 },
  journalDrafts: { recordName: 'JournalDraft', schema: JournalDraftSchema, pageSize: 1 },
  solitude: { recordName: 'SolitudeSession', schema: SolitudeSessionSchema, pageSize: 150 },
  timer: { recordName: 'SolitudeTimer', schema: SolitudeTimerSchema, pageSize: 1 },
  activities: { recordName: 'OfflineActivity', schema: OfflineActivitySchema, pageSize: 150 },
  activityLogs: { recordName: 'ActivityLog', schema: ActivityLogSchema, pageSize: 150 },
  reviews: { recordName: 'WeeklyReview', schema: WeeklyReviewSchema, pageSize: 30 },
  reviewDrafts: { recordName: 'ReviewDraft', schema: ReviewDraftSchema, pageSize: 1 },
  quarantine: { recordName: 'QuarantinedText', schema: QuarantinedTextSchema, pageSize: 1 },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function mapCollections<Result>(
  getResult: (name: CollectionName) => Result,
): Record<CollectionName, Result> {
  const entries = COLLECTION_NAMES.map((name) => [name, getResult(name)]);
  return Object.fromEntries(entries) as Record<CollectionName, Result>;
}

/** `getRecords` must return records of the collection that it is called with. */
export function createDataset(
  getRecords: (name: CollectionName) => readonly StoredRecord[],
): Dataset {
  return mapCollections(getRecords) as Dataset;
}
