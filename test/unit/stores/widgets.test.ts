import { QUOTES } from '@/content';
import { selectQuote } from '@/domain/content';
import { beginProgram, pauseProgram, resetProgram } from '@/stores/program';
import { buyUnlock } from '@/stores/unlock';

import { foregroundApp, launchApp, waitUntilIdle } from '../support/app';
import { EMPTY_DATASET } from '../support/datasets';
import { buildProfile } from '../support/records';

function findSnapshot(widgets, date) {
  return widgets.content.snapshots.find(({ dateKey }) => dateKey === date);
}

test('the widgets are empty before onboarding', async () => {
  const { widgets } = await launchApp(EMPTY_DATASET);

  expect(widgets.content).toEqual({ status: 'empty' });
});

test('the widgets get no quote before the purchase', async () => {
  const { widgets } = await launchApp({ profile: [buildProfile({ unlocked: false })] });

  expect(widgets.content).toEqual({ status: 'locked' });
});

test('a purchase publishes 90 days of snapshots', async () => {
  const { widgets } = await launchApp({ profile: [buildProfile({ unlocked: false })] });

  await buyUnlock();
  await waitUntilIdle();

  expect(widgets.content.snapshots).toHaveLength(90);
});

test('an app last opened on day 12 has published the quote and number of day 15', async () => {
  const { widgets } = await launchApp({ now: '2027-03-12T12:00Z' });

  expect(findSnapshot(widgets, '2027-03-15')).toEqual({
    dateKey: '2027-03-15',
    dayNumber: 15,
    quoteText: selectQuote(QUOTES, '2027-03-15').text,
    attribution: 'Fallow',
  });
});

test('the snapshots have no day number after day 30', async () => {
  const { widgets } = await launchApp();

  expect(findSnapshot(widgets, '2027-03-30').dayNumber).toBe(30);
  expect(findSnapshot(widgets, '2027-03-31').dayNumber).toBeNull();
});

test('the snapshots count from a scheduled start', async () => {
  const { widgets } = await launchApp({ programs: [] });

  await beginProgram('2027-03-12');
  await waitUntilIdle();

  expect(findSnapshot(widgets, '2027-03-11').dayNumber).toBeNull();
  expect(findSnapshot(widgets, '2027-03-12').dayNumber).toBe(1);
});

test.each([
  ['a pause holds', pauseProgram, 9],
  ['a reset clears', resetProgram, null],
])('%s the day number of later snapshots', async (_description, runAction, expectedDay) => {
  const { widgets } = await launchApp();

  await runAction();
  await waitUntilIdle();

  expect(findSnapshot(widgets, '2027-03-20').dayNumber).toBe(expectedDay);
});

test('the snapshots start from the new date after a change of day', async () => {
  const { widgets } = await launchApp();

  await foregroundApp('2027-03-11T08:00Z');

  expect(widgets.content.snapshots[0].dateKey).toBe('2027-03-11');
});
