import * as v from 'valibot';

import {
  createIntegerSchema,
  createRatingSchema,
  DateSchema,
  IdSchema,
  TimestampSchema,
} from '../fields';

export const PROGRAM_DAY_COUNT = 30;

/** Bounds the stored size of one program. */
const MAX_PAUSE_COUNT = 1000;

const PauseSchema = v.object({ pausedOn: DateSchema, resumedOn: DateSchema });
export type Pause = v.InferOutput<typeof PauseSchema>;

export const ProgramSchema = v.object({
  id: IdSchema,
  startDate: DateSchema,
  state: v.picklist(['not_started', 'active', 'paused', 'completed', 'abandoned']),
  pausedAt: v.nullable(TimestampSchema),
  pausedOn: v.nullable(DateSchema),
  pausedDaysTotal: v.pipe(v.number(), v.safeInteger(), v.minValue(0)),
  pauses: v.pipe(v.array(PauseSchema), v.maxLength(MAX_PAUSE_COUNT)),
  completedAt: v.nullable(TimestampSchema),
});
export type Program = v.InferOutput<typeof ProgramSchema>;

export const DayProgressSchema = v.object({
  id: IdSchema,
  programId: IdSchema,
  dayNumber: createIntegerSchema(1, PROGRAM_DAY_COUNT),
  taskId: IdSchema,
  done: v.boolean(),
  doneAt: v.nullable(TimestampSchema),
  doneOn: v.nullable(DateSchema),
});
export type DayProgress = v.InferOutput<typeof DayProgressSchema>;

export const ValueRatingSchema = v.object({
  id: IdSchema,
  programId: IdSchema,
  valueId: IdSchema,
  dayNumber: v.picklist([1, PROGRAM_DAY_COUNT]),
  rating: createRatingSchema(),
});
export type ValueRating = v.InferOutput<typeof ValueRatingSchema>;
export type RatingDay = ValueRating['dayNumber'];
