import { getItemHistory } from '@/domain/reintroduction';
import { getPeriodTotals, listCategoryTotals } from '@/domain/totals';

import { buildDataset } from '../support/datasets';
import {
  buildActivity,
  buildActivityLog,
  buildEntry,
  buildItem,
  buildSession,
  buildSlip,
  CRAFT,
  FAMILY,
  REPLACEMENT,
} from '../support/records';

const WEEK = { start: '2027-03-08', end: '2027-03-14' };
const PAST_VALUE = { id: 'health', name: 'Health', meaning: '' };
const UNUSED_PAST_VALUE = { id: 'play', name: 'Play', meaning: '' };

/** The first and last dates of `WEEK`, and their neighbours outside it. */
const BOUNDARY_DATES = ['2027-03-07', '2027-03-08', '2027-03-14', '2027-03-15'];

const DATASET = buildDataset({
  values: [FAMILY, CRAFT, PAST_VALUE, UNUSED_PAST_VALUE],
  journal: BOUNDARY_DATES.map((date) => buildEntry({ date })),
  solitude: BOUNDARY_DATES.map((date) => buildSession({ date, minutes: 20 })),
  slips: [...BOUNDARY_DATES.map((date) => buildSlip({ date })), buildSlip({ itemId: 'tv' })],
  activities: [
    buildActivity({ id: 'sketching', valueLink: 'craft' }),
    buildActivity({ id: 'knitting' }),
    buildActivity({ id: 'swimming', category: 'movement', valueLink: 'health', archived: true }),
  ],
  activityLogs: [
    ...BOUNDARY_DATES.map((date) => buildActivityLog({ date, minutes: 30 })),
    buildActivityLog({ activityId: 'knitting', minutes: 5 }),
    buildActivityLog({ activityId: 'swimming', minutes: 100 }),
  ],
});

test('the totals of a period include its first and last dates only', () => {
  expect(getPeriodTotals(DATASET, WEEK)).toMatchObject({
    entryCount: 2,
    solitudeMinutes: 40,
    activityMinutes: 165,
  });
});

test('categories are ranked by minutes, and archived activities count', () => {
  expect(listCategoryTotals(getPeriodTotals(DATASET, WEEK).activityTotals)).toEqual([
    { category: 'movement', minutes: 100 },
    { category: 'craft', minutes: 65 },
  ]);
});

test('every current value is listed, then the past values and unlinked time with minutes', () => {
  expect(getPeriodTotals(DATASET, WEEK).valueTotals).toEqual([
    { value: FAMILY, minutes: 0 },
    { value: CRAFT, minutes: 60 },
    { value: PAST_VALUE, minutes: 100 },
    { value: undefined, minutes: 5 },
  ]);
});

test('the history of an item has the minutes of its replacement and its own slips', () => {
  expect(getItemHistory(DATASET, buildItem({ replacement: REPLACEMENT }), WEEK)).toMatchObject({
    replacement: { activity: { id: 'sketching' }, minutes: 60 },
    slips: [{ date: '2027-03-08' }, { date: '2027-03-14' }],
  });
});
