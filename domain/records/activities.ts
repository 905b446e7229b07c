import * as v from 'valibot';

import {
  createIdSchema,
  createNameSchema,
  DateSchema,
  IdSchema,
  LENGTH_LIMITS,
  MinutesSchema,
  NoteSchema,
} from '../fields';

export const CATEGORIES = [
  'craft',
  'movement',
  'social',
  'nature',
  'learning',
  'rest',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const OfflineActivitySchema = v.object({
  id: IdSchema,
  name: createNameSchema(LENGTH_LIMITS.name),
  category: v.picklist(CATEGORIES, 'Choose a category.'),
  valueLink: v.nullable(IdSchema),
  fromSuggestion: v.boolean(),
  archived: v.boolean(),
});
export type OfflineActivity = v.InferOutput<typeof OfflineActivitySchema>;

export const ActivityLogSchema = v.object({
  id: IdSchema,
  activityId: createIdSchema('Choose an activity.'),
  date: DateSchema,
  minutes: MinutesSchema,
  note: NoteSchema,
});
export type ActivityLog = v.InferOutput<typeof ActivityLogSchema>;
