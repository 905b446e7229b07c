import { createDataset } from '@/storage/collections';

import * as records from './records';

export const EMPTY_DATASET = createDataset(() => []);

/** An unlocked participant with two values, whose program started on 1 March 2027. */
export const buildDataset = records.defineBuilder({
  ...EMPTY_DATASET,
  profile: [records.buildProfile()],
  values: [records.FAMILY, records.CRAFT],
  programs: [records.buildProgram()],
});

/** Uses every link, and every collection but `quarantine`. Locked, as after an import. */
export const buildCompleteDataset = records.defineBuilder(
  buildDataset({
    profile: [records.buildProfile({ unlocked: false, intention: 'Ruhe für die Familie 👨‍👩‍👧' })],
    dayProgress: [records.buildDayProgress()],
    valueRatings: [records.buildValueRating()],
    items: [records.buildItem({ valueLink: 'family', replacement: records.REPLACEMENT })],
    itemDecisions: [
      records.buildItemDecision({ first: records.buildPolicy({ valueLink: 'family' }) }),
    ],
    slips: [records.buildSlip({ note: 'Только на минуту' })],
    journal: [records.buildEntry({ text: 'مشيت 30 دقيقة بدون YouTube.\n\n今天很安静 🌱' })],
    journalDrafts: [records.buildJournalDraft({ id: 'draft', mood: null })],
    solitude: [records.buildSession()],
    timer: [records.buildTimer()],
    activities: [records.buildActivity({ valueLink: 'craft' })],
    activityLogs: [records.buildActivityLog()],
    reviews: [records.buildReview()],
    reviewDrafts: [records.buildReviewDraft({ id: 'program:2', week: 2 })],
  }),
);
