import { type ReviewDraft, ReviewDraftSchema, WeeklyReviewSchema } from '@/domain/records/review';
import { createReviewDraft, findReview } from '@/domain/reviews';
import { parseInput } from '@/domain/validation';

import { runMutation } from './database';
import { runDraftMutation } from './drafts';
import { getRecords } from './records';

/** Starts from the stored draft, or else from the saved review, or else blank. */
export function openReviewDraft(programId: string, week: number): ReviewDraft {
  const candidates = [...getRecords('reviewDrafts'), ...getRecords('reviews')];
  return findReview(candidates, programId, week) ?? createReviewDraft(programId, week);
}

export function saveReviewDraft(draft: ReviewDraft): Promise<void> {
  return runDraftMutation(draft.id, (database) =>
    database.putRecords('reviewDrafts', parseInput(ReviewDraftSchema, draft)),
  );
}

export function deleteReviewDraft(id: string): Promise<void> {
  return runMutation((database) => database.removeRecord('reviewDrafts', id));
}

export function saveReview(draft: ReviewDraft): Promise<void> {
  return runMutation(async (database, now) => {
    const review = parseInput(WeeklyReviewSchema, { ...draft, completedAt: now.timestamp });
    await database.putRecords('reviews', review);
    await database.removeRecord('reviewDrafts', draft.id);
  });
}
