import { TASKS } from '@/content';
import { listProgramDays } from '@/domain/progress';
import { getRatingsByValue } from '@/domain/ratings';
import { saveValueRatings, setTaskDone } from '@/stores/progress';
import { getRecords } from '@/stores/records';

import { foregroundApp, getLatestProgram, getToday, launchApp } from '../support/app';
import { buildDayProgress } from '../support/records';
import { catchFieldErrors } from '../support/validation';

function setDayDone(dayNumber, done) {
  return setTaskDone('program', TASKS[dayNumber - 1], done);
}

function rateValues(dayNumber, ratings) {
  return saveValueRatings({ programId: 'program', dayNumber, ratings });
}

describe('setTaskDone', () => {
  test('dates a missed day on the local date when it is caught up', async () => {
    await launchApp({ now: '2027-03-10T07:00+09:00', timeZone: 'Asia/Tokyo' });

    await setDayDone(2, true);

    expect(getRecords('dayProgress')).toMatchObject([
      { dayNumber: 2, taskId: 'task-2', done: true, doneOn: '2027-03-10' },
    ]);
  });

  test('clears the dates of a day that is unmarked', async () => {
    await launchApp({ dayProgress: [buildDayProgress()] });

    await setDayDone(1, false);

    expect(getRecords('dayProgress')).toMatchObject([{ done: false, doneAt: null, doneOn: null }]);
  });
});

describe('finishing day 15 in Auckland and flying to Honolulu', () => {
  beforeEach(async () => {
    await launchApp({ now: '2027-03-15T09:00+13:00', timeZone: 'Pacific/Auckland' });
    await setDayDone(15, true);
    await foregroundApp('2027-03-14T20:00-10:00', 'Pacific/Honolulu');
  });

  test('moves today back to 14 March', () => {
    expect(getToday()).toBe('2027-03-14');
  });

  test('keeps day 15 done', () => {
    const days = listProgramDays({
      program: getLatestProgram(),
      dayProgress: getRecords('dayProgress'),
      isUnlocked: true,
      today: getToday(),
    });

    expect(days[14]).toMatchObject({ dayNumber: 15, state: 'done' });
  });

  test('keeps one record when 15 March comes again', async () => {
    await foregroundApp('2027-03-15T09:00-10:00');

    await setDayDone(15, true);

    expect(getRecords('dayProgress')).toMatchObject([{ dayNumber: 15, doneOn: '2027-03-15' }]);
  });
});

describe('saveValueRatings', () => {
  test('keeps the ratings of day 1 beside those of day 30', async () => {
    await launchApp();

    await rateValues(1, { family: 2, craft: 1 });
    await rateValues(30, { family: 4, craft: 5 });

    const ratings = getRecords('valueRatings');
    expect(getRatingsByValue(ratings, 'program', 1)).toEqual({ family: 2, craft: 1 });
    expect(getRatingsByValue(ratings, 'program', 30)).toEqual({ family: 4, craft: 5 });
  });

  test('replaces the earlier ratings of the same day', async () => {
    await launchApp();
    await rateValues(1, { family: 2, craft: 1 });

    await rateValues(1, { family: 3, craft: 3 });

    expect(getRecords('valueRatings')).toMatchObject([{ rating: 3 }, { rating: 3 }]);
  });

  test('requires a rating for every current value', async () => {
    await launchApp();

    expect(await catchFieldErrors(() => rateValues(1, { family: 2 }))).toEqual({
      craft: 'Choose a rating for Craft.',
    });
  });
});
