import { getRecords } from '@/stores/records';
import {
  deleteSolitudeSession,
  saveSolitudeSession,
  startTimer,
  stopTimer,
} from '@/stores/solitude';
import { StorageError } from '@/test/fakes/storage';

import { foregroundApp, getDataset, launchApp, relaunchApp } from '../support/app';
import { buildList, buildSession } from '../support/records';

/** Launches the app with `options`, starts the timer, and lets `minutes` pass. */
async function runTimer(minutes, options) {
  const services = await launchApp(options);
  await startTimer();
  services.clock.advanceMinutes(minutes);
  return services;
}

function confirmTimer(minutes) {
  const [{ id, date }] = getRecords('timer');
  return saveSolitudeSession({ id, date, minutes, source: 'timer', note: '' });
}

test('the timer keeps counting while the app is killed', async () => {
  await runTimer(45);
  await relaunchApp();

  expect(await stopTimer()).toEqual({ status: 'saved', minutes: 45 });
});

test('a stopped timer becomes one session of whole minutes', async () => {
  await runTimer(45.9);

  await stopTimer();

  expect(getDataset()).toMatchObject({ timer: [], solitude: [{ minutes: 45, source: 'timer' }] });
});

test('a second start keeps the running timer', async () => {
  await runTimer(10);

  await startTimer();

  expect(getRecords('timer')).toMatchObject([{ startedAt: '2027-03-09T12:00:00.000Z' }]);
});

test('a session across midnight stays on its start date', async () => {
  await runTimer(50, { now: '2027-03-09T23:30Z' });

  await stopTimer();

  expect(getRecords('solitude')).toMatchObject([{ date: '2027-03-09', minutes: 50 }]);
});

test('a change of time zone adds no minutes', async () => {
  await runTimer(0);
  await foregroundApp('2027-03-09T13:30+01:00', 'Europe/Paris');

  expect(await stopTimer()).toEqual({ status: 'saved', minutes: 30 });
});

test.each([
  ['under a minute', 0.99],
  ['with the clock set back', -30],
])('a stop %s saves nothing', async (_description, minutes) => {
  await runTimer(minutes);

  expect(await stopTimer()).toEqual({ status: 'too_short', minutes: 0 });
  expect(getDataset()).toMatchObject({ timer: [], solitude: [] });
});

test('an interrupted stop gives one session when it is repeated', async () => {
  const { storage } = await runTimer(45);
  storage.injectWriteFault('crash', 1);
  await expect(stopTimer()).rejects.toThrow(StorageError);
  await relaunchApp();

  await stopTimer();

  expect(getDataset()).toMatchObject({ timer: [], solitude: [{ minutes: 45 }] });
});

describe('after 13 hours', () => {
  beforeEach(() => runTimer(13 * 60));

  test('720 minutes are offered for confirmation, and not yet saved', async () => {
    expect(await stopTimer()).toEqual({ status: 'needs_confirmation', minutes: 720 });
    expect(getRecords('solitude')).toEqual([]);
  });

  test('corrected minutes replace the timer', async () => {
    await confirmTimer('90');

    expect(getDataset()).toMatchObject({ timer: [], solitude: [{ minutes: 90 }] });
  });

  test('the timer can be discarded', async () => {
    await deleteSolitudeSession(getRecords('timer')[0].id);

    expect(getDataset()).toMatchObject({ timer: [], solitude: [] });
  });
});

describe('past the daily limit', () => {
  const solitude = buildList(buildSession, 2, () => ({ minutes: 700 }));

  test('the timer is kept with the minutes that it had when it was stopped', async () => {
    const { clock } = await runTimer(60, { solitude });
    await stopTimer();
    clock.advanceMinutes(30);
    await relaunchApp();

    expect(await stopTimer()).toEqual({ status: 'needs_confirmation', minutes: 60 });
  });

  test('the remainder of the day can be saved', async () => {
    await runTimer(60, { solitude });
    await stopTimer();

    await confirmTimer('40');

    expect(getDataset()).toMatchObject({ timer: [], solitude: [...solitude, { minutes: 40 }] });
  });
});
