import { findById, listIntegers } from './arrays';
import { createCompositeId } from './dataset';
import { DAYS_PER_WEEK, type LocalDate } from './dates';
import { getProgramDay } from './program';
import type { DayRange } from './programDates';
import type { Program } from './records/program';
import { REVIEW_WEEK_COUNT, type ReviewDraft, type WeeklyReview } from './records/review';

export const REVIEW_WEEKS = listIntegers(1, REVIEW_WEEK_COUNT);

export function getWeekDays(week: number): DayRange {
  return { firstDay: (week - 1) * DAYS_PER_WEEK + 1, lastDay: week * DAYS_PER_WEEK };
}

export function getWeekOfDay(dayNumber: number): number {
  return Math.ceil(dayNumber / DAYS_PER_WEEK);
}

export function createReviewDraft(programId: string, week: number): ReviewDraft {
  const id = createCompositeId(programId, week);
  return { id, programId, week, answers: ['', '', ''], alignment: null };
}

export function findReview<Review extends ReviewDraft>(
  reviews: readonly Review[],
  programId: string,
  week: number,
): Review | undefined {
  return findById(reviews, createCompositeId(programId, week));
}

/** A review is due from the last day of its week until it is done. Earliest first. */
export function listDueWeeks(
  program: Program | undefined,
  reviews: readonly WeeklyReview[],
  today: LocalDate,
): number[] {
  if (!program) return [];
  const reachedDay = getProgramDay(program, today) ?? 0;
  return REVIEW_WEEKS.filter(
    (week) => getWeekDays(week).lastDay <= reachedDay && !findReview(reviews, program.id, week),
  );
}

/** The change that the participant promised in the review of the week before `week`. */
export function findPromisedChange(
  reviews: readonly WeeklyReview[],
  programId: string,
  week: number,
): string | undefined {
  return findReview(reviews, programId, week - 1)?.answers[2];
}
