import * as v from 'valibot';

import {
  createIntegerSchema,
  createRatingSchema,
  createTextSchema,
  hasVisibleText,
  IdSchema,
  LENGTH_LIMITS,
  TimestampSchema,
} from '../fields';

export const REVIEW_WEEK_COUNT = 4;

const WeekSchema = createIntegerSchema(1, REVIEW_WEEK_COUNT);
const AlignmentSchema = createRatingSchema('Choose how well the week matched your values.');
const AnswerSchema = v.pipe(
  createTextSchema(LENGTH_LIMITS.reviewAnswer),
  v.check(hasVisibleText, 'Write a few words. “Nothing” is an answer too.'),
);
const DraftAnswerSchema = createTextSchema(LENGTH_LIMITS.draftText);

export const WeeklyReviewSchema = v.object({
  id: IdSchema,
  programId: IdSchema,
  week: WeekSchema,
  /** What helped, what crept in, and what changes. */
  answers: v.strictTuple([AnswerSchema, AnswerSchema, AnswerSchema]),
  alignment: AlignmentSchema,
  completedAt: TimestampSchema,
});
export type WeeklyReview = v.InferOutput<typeof WeeklyReviewSchema>;

/** A draft has the `id` of the review that it edits or will become. */
export const ReviewDraftSchema = v.object({
  id: IdSchema,
  programId: IdSchema,
  week: WeekSchema,
  answers: v.strictTuple([DraftAnswerSchema, DraftAnswerSchema, DraftAnswerSchema]),
  alignment: v.nullable(AlignmentSchema),
});
export type ReviewDraft = v.InferOutput<typeof ReviewDraftSchema>;
