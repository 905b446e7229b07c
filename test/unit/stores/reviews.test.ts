import { getRecords } from '@/stores/records';
import { openReviewDraft, saveReview, saveReviewDraft } from '@/stores/reviews';

import { launchApp, relaunchApp } from '../support/app';
import { buildReview, buildReviewDraft } from '../support/records';
import { catchFieldErrors } from '../support/validation';

const PARTIAL_DRAFT = buildReviewDraft({ answers: ['Walks', ' ', 'Less news'], alignment: null });

test('a review opens blank when only another week has a draft', async () => {
  await launchApp({ reviewDrafts: [buildReviewDraft()] });

  expect(openReviewDraft('program', 2)).toMatchObject({ answers: ['', '', ''], alignment: null });
});

test('a partial draft survives a killed app', async () => {
  await launchApp();
  await saveReviewDraft(PARTIAL_DRAFT);

  await relaunchApp();

  expect(openReviewDraft('program', 1)).toEqual(PARTIAL_DRAFT);
});

test('a review requires three answers and a rating', async () => {
  await launchApp();

  expect(await catchFieldErrors(() => saveReview(PARTIAL_DRAFT))).toEqual({
    'answers.1': 'Write a few words. “Nothing” is an answer too.',
    alignment: 'Choose how well the week matched your values.',
  });
});

test('a saved review replaces its draft', async () => {
  await launchApp({ reviewDrafts: [PARTIAL_DRAFT] });

  await saveReview(buildReviewDraft());

  expect(getRecords('reviews')).toEqual([buildReview()]);
  expect(getRecords('reviewDrafts')).toEqual([]);
});

test('a week has one review, however often it is edited', async () => {
  await launchApp({ reviews: [buildReview()] });

  await saveReview({ ...openReviewDraft('program', 1), alignment: 2 });

  expect(getRecords('reviews')).toEqual([buildReview({ alignment: 2 })]);
});
