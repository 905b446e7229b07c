import { getProgramDay } from '@/domain/program';
import { saveJournalEntry } from '@/stores/journal';

import { foregroundApp, getLatestProgram, getToday, launchApp } from '../support/app';
import { buildJournalDraft } from '../support/records';

test('today changes at local midnight while the app stays open', async () => {
  const { clock } = await launchApp({
    now: '2027-03-09T23:59:30+05:45',
    timeZone: 'Asia/Kathmandu',
  });

  clock.advanceMinutes(0.5);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getToday()).toBe('2027-03-10');
});

test('today is refreshed on foreground', async () => {
  await launchApp();

  await foregroundApp('2027-03-12T08:00Z');

  expect(getToday()).toBe('2027-03-12');
});

test('today is refreshed at each save', async () => {
  const { clock } = await launchApp();
  clock.setTime('2027-03-10T00:00Z');

  await saveJournalEntry(buildJournalDraft());

  expect(getToday()).toBe('2027-03-10');
});

test('the start of daylight saving time costs no program day', async () => {
  await launchApp({ timeZone: 'America/New_York' });

  await foregroundApp('2027-03-15T12:00-04:00');

  expect(getProgramDay(getLatestProgram(), getToday())).toBe(15);
});
