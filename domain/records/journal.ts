import * as v from 'valibot';

import {
  createRatingSchema,
  createTextSchema,
  DateSchema,
  hasVisibleText,
  IdSchema,
  LENGTH_LIMITS,
  TimestampSchema,
} from '../fields';

const MoodSchema = createRatingSchema('Choose a mood.');

export const JournalEntrySchema = v.object({
  id: IdSchema,
  date: DateSchema,
  promptId: IdSchema,
  text: v.pipe(
    createTextSchema(LENGTH_LIMITS.journalText),
    v.check(hasVisibleText, 'Write something first. One line is enough.'),
  ),
  mood: MoodSchema,
  updatedAt: TimestampSchema,
});
export type JournalEntry = v.InferOutput<typeof JournalEntrySchema>;

/** A draft has the `id` of the entry that it edits or will become. */
export const JournalDraftSchema = v.object({
  id: IdSchema,
  date: DateSchema,
  promptId: IdSchema,
  text: createTextSchema(LENGTH_LIMITS.draftText),
  mood: v.nullable(MoodSchema),
});
export type JournalDraft = v.InferOutput<typeof JournalDraftSchema>;
