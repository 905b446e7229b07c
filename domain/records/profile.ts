import * as v from 'valibot';

import {
  createLineSchema,
  createNameSchema,
  IdSchema,
  LENGTH_LIMITS,
  TimeSchema,
  TimestampSchema,
} from '../fields';

export const MAX_VALUE_COUNT = 5;

/** A value that `Profile.values` does not list is a past value, kept for the records that link it. */
export const ValueSchema = v.object({
  id: IdSchema,
  name: createNameSchema(LENGTH_LIMITS.valueName),
  meaning: createLineSchema(LENGTH_LIMITS.meaning),
});
export type Value = v.InferOutput<typeof ValueSchema>;

export const ProfileSchema = v.object({
  id: IdSchema,
  createdAt: TimestampSchema,
  values: v.pipe(v.array(IdSchema), v.minLength(1), v.maxLength(MAX_VALUE_COUNT)),
  intention: createLineSchema(LENGTH_LIMITS.intention),
  appearance: v.picklist(['system', 'light', 'dark']),
  reminderTime: v.nullable(TimeSchema),
  unlocked: v.boolean(),
  unlockCheckedAt: v.nullable(TimestampSchema),
});
export type Profile = v.InferOutput<typeof ProfileSchema>;
export type Appearance = Profile['appearance'];
