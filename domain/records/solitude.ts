import * as v from 'valibot';

import { DateSchema, IdSchema, MinutesSchema, NoteSchema, TimestampSchema } from '../fields';

export const SolitudeSessionSchema = v.object({
  id: IdSchema,
  date: DateSchema,
  minutes: MinutesSchema,
  source: v.picklist(['timer', 'manual']),
  note: NoteSchema,
});
export type SolitudeSession = v.InferOutput<typeof SolitudeSessionSchema>;

/** A timer has the `id` of the session that it will become, so it can be saved only once. */
export const SolitudeTimerSchema = v.object({
  id: IdSchema,
  date: DateSchema,
  startedAt: TimestampSchema,
  /** Set when the timer was stopped but its minutes still need to be confirmed or corrected. */
  stoppedAt: v.nullable(TimestampSchema),
});
export type SolitudeTimer = v.InferOutput<typeof SolitudeTimerSchema>;
