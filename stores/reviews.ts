import { type ReviewDraft, ReviewDraftSchema, WeeklyReviewSchema } from '@/domain/records/review';
import { parseInput } from '@/domain/validation';

import { runMutation } from './database';

export function saveReviewDraft(draft: ReviewDraft): Promise<void> {
  return runMutation((database) =>
    database.put('reviewDrafts', parseInput(ReviewDraftSchema, draft)),
  );
}

export function saveReview(draft: ReviewDraft): Promise<void> {
  return runMutation(async (database, now) => {
    const review = parseInput(WeeklyReviewSchema, { ...draft, completedAt: now.timestamp });
    await database.put('reviews', review);
    await database.remove('reviewDrafts', draft.id);
  });
}
