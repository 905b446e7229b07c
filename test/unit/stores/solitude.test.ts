import { sumMinutesOnDate } from '@/domain/solitude';
import { getRecords } from '@/stores/records';
import { deleteSolitudeSession, saveSolitudeSession } from '@/stores/solitude';

import { launchApp } from '../support/app';
import { buildList, buildSession, TODAY } from '../support/records';
import { catchFieldErrors } from '../support/validation';

function saveSession(fields) {
  return saveSolitudeSession(buildSession(fields));
}

function getLoggedMinutes(date = TODAY) {
  return sumMinutesOnDate(getRecords('solitude'), date);
}

describe('with 1,400 minutes of solitude logged today', () => {
  beforeEach(() => launchApp({ solitude: buildList(buildSession, 2, () => ({ minutes: 700 })) }));

  test('40 more minutes are accepted', async () => {
    await saveSession({ minutes: '40' });

    expect(getLoggedMinutes()).toBe(1440);
  });

  test('41 more minutes are refused with the remainder', async () => {
    expect(await catchFieldErrors(() => saveSession({ minutes: '41' }))).toEqual({
      minutes:
        'A day holds at most 1,440 minutes of solitude. That day has room for 40 more minutes.',
    });
  });

  test('the message says when the day is full', async () => {
    await saveSession({ minutes: '40' });

    expect(await catchFieldErrors(() => saveSession({ id: 'other', minutes: '1' }))).toEqual({
      minutes: 'A day holds at most 1,440 minutes of solitude. That day is full.',
    });
  });

  test('overlapping saves cannot pass the limit together', async () => {
    await Promise.allSettled([
      saveSession({ id: 'first', minutes: '30' }),
      saveSession({ id: 'second', minutes: '30' }),
    ]);

    expect(getLoggedMinutes()).toBe(1430);
  });

  test('a corrected session does not count against itself', async () => {
    await saveSession({ id: 'record-0', minutes: '720' });

    expect(getLoggedMinutes()).toBe(1420);
  });

  test('another date has its own limit', async () => {
    await saveSession({ date: '2027-03-08', minutes: '720' });

    expect(getLoggedMinutes('2027-03-08')).toBe(720);
  });

  test('a deleted session frees its minutes', async () => {
    await deleteSolitudeSession('record-0');

    expect(getLoggedMinutes()).toBe(700);
  });
});
