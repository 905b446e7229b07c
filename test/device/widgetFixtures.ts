import { addDays } from '@/domain/dates';

export const PUBLISH_INSTANT = '2027-03-12T09:00:00-05:00';

/** What the app publishes on day 12 of a program that started on 2027-03-01. */
export const UNLOCKED_CONTENT = {
  status: 'unlocked',
  snapshots: Array.from({ length: 90 }, (_, index) => {
    const dateKey = addDays('2027-03-12', index);
    const dayNumber = 12 + index <= 30 ? 12 + index : null;
    return { quoteText: `Quote of ${dateKey}.`, attribution: 'Fallow', dayNumber, dateKey };
  }),
};

/** The expected lines in New York, where the clocks change on 14 March, with the app closed. */
export const UNLOCKED_CASES = [
  [PUBLISH_INSTANT, ['Quote of 2027-03-12.', 'Fallow | Day 12 of 30']],
  ['2027-03-14T23:59:59-04:00', ['Quote of 2027-03-14.', 'Fallow | Day 14 of 30']],
  ['2027-03-15T00:00:00-04:00', ['Quote of 2027-03-15.', 'Fallow | Day 15 of 30']],
  ['2027-06-09T23:59:59-04:00', ['Quote of 2027-06-09.', 'Fallow']],
  ['2027-06-10T00:00:00-04:00', ['Open Fallow for today’s quote.']],
];

export const MESSAGE_CASES = [
  ['locked', 'Widgets come with the Fallow unlock.'],
  ['empty', 'Open Fallow to begin.'],
];
