import type { ActivityLog, OfflineActivity } from './records/activities';
import type { ItemDecision, Slip, TechItem } from './records/inventory';
import type { JournalDraft, JournalEntry } from './records/journal';
import type { Profile, Value } from './records/profile';
import type { DayProgress, Program, ValueRating } from './records/program';
import type { QuarantinedText } from './records/quarantine';
import type { ReviewDraft, WeeklyReview } from './records/review';
import type { SolitudeSession, SolitudeTimer } from './records/solitude';

/** The record type of each collection. `profile` and `timer` hold at most one record. */
export interface RecordTypes {
  profile: Profile;
  values: Value;
  programs: Program;
  dayProgress: DayProgress;
  valueRatings: ValueRating;
  items: TechItem;
  itemDecisions: ItemDecision;
  slips: Slip;
  journal: JournalEntry;
  journalDrafts: JournalDraft;
  solitude: SolitudeSession;
  timer: SolitudeTimer;
  activities: OfflineActivity;
  activityLogs: ActivityLog;
  reviews: WeeklyReview;
  reviewDrafts: ReviewDraft;
  quarantine: QuarantinedText;
}

export type CollectionName = keyof RecordTypes;

/** Every record of the participant. Each collection is in insertion order. */
export type Dataset = { readonly [Name in CollectionName]: readonly RecordTypes[Name][] };

/** The id of a record that exists at most once per combination of `keyParts`. */
export function createCompositeId(...keyParts: (string | number)[]): string {
  return keyParts.join(':');
}
