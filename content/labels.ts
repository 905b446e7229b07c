import type { CollectionName } from '@/domain/dataset';
import type { Stage } from '@/domain/program';
import type { Category } from '@/domain/records/activities';
import type { Decision, ItemKind, SlipTrigger } from '@/domain/records/inventory';

export const STAGE_LABELS: Record<Stage, string> = {
  inventory: 'Inventory',
  quiet: 'Quiet',
  reintroduce: 'Reintroduce',
};

export const KIND_LABELS: Record<ItemKind, string> = {
  device: 'Device',
  app: 'App',
  service: 'Service',
};

export const DECISION_LABELS: Record<Decision, string> = {
  undecided: 'To sort',
  keep: 'Keep',
  restrict: 'Restrict',
  remove: 'Remove',
};

export const CATEGORY_LABELS: Record<Category, string> = {
  craft: 'Craft',
  movement: 'Movement',
  social: 'Social',
  nature: 'Nature',
  learning: 'Learning',
  rest: 'Rest',
  other: 'Other',
};

export const TRIGGER_LABELS: Record<SlipTrigger, string> = {
  bored: 'Boredom',
  tired: 'Tiredness',
  anxious: 'Worry',
  lonely: 'Loneliness',
  habit: 'Habit',
  alert: 'An alert',
  need: 'A real need',
  other: 'Something else',
};

export const MOOD_LABELS = ['Low', 'Flat', 'Okay', 'Good', 'Bright'] as const;

/** How well a period matched the participant's values. */
export const MATCH_LABELS = ['Barely', 'A little', 'Partly', 'Mostly', 'Fully'] as const;

/** Each completes the phrase "your …" in a message. */
export const COLLECTION_LABELS: Record<CollectionName, string> = {
  profile: 'settings',
  values: 'values',
  programs: 'programs',
  dayProgress: 'finished days',
  valueRatings: 'value ratings',
  items: 'inventory',
  itemDecisions: 'past decisions',
  slips: 'slips',
  journal: 'journal',
  journalDrafts: 'journal drafts',
  solitude: 'solitude sessions',
  timer: 'timer',
  activities: 'activities',
  activityLogs: 'activity log',
  reviews: 'weekly reviews',
  reviewDrafts: 'review drafts',
  quarantine: 'set-aside text',
};

export const FREE_TIER_NOTE =
  'Days 1–7, the journal and logging are free. One purchase opens days 8–30, weekly reviews, Insights and widgets.';
