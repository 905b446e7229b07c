import { findLatestPolicy } from '@/domain/reintroduction';
import { beginProgram } from '@/stores/program';
import { getRecords } from '@/stores/records';

import { launchApp, relaunchApp } from '../support/app';
import { buildCompleteDataset } from '../support/datasets';
import { buildItem, buildItemDecision, buildPolicy } from '../support/records';
import { catchFieldErrors } from '../support/validation';

const AFTER_COMPLETION = '2027-04-05T12:00Z';
const START_DATE = '2027-04-05';
const RESTRICTION = buildPolicy({
  decision: 'restrict',
  rule: 'After dinner',
  valueLink: 'family',
});

describe('a second program', () => {
  test('is stored after the first program', async () => {
    await launchApp({ now: AFTER_COMPLETION });

    await beginProgram(START_DATE);

    expect(getRecords('programs')).toMatchObject([
      { startDate: '2027-03-01', state: 'completed' },
      { startDate: '2027-04-05', state: 'active' },
    ]);
  });

  test('starts with the old inventory to sort again', async () => {
    const item = buildItem({ ...RESTRICTION, doneSteps: ['silence'] });
    await launchApp({ now: AFTER_COMPLETION, items: [item] });

    await beginProgram(START_DATE);

    expect(getRecords('items')).toMatchObject([
      { decision: 'undecided', doneSteps: [], rule: 'After dinner', valueLink: 'family' },
    ]);
  });

  test.each([
    { dayCount: 1, expectedDecision: 'restrict' },
    { dayCount: 2, expectedDecision: 'undecided' },
  ])(
    'that is 2 days away leaves an item as $expectedDecision after $dayCount',
    async ({ dayCount, expectedDecision }) => {
      const { clock } = await launchApp({ now: AFTER_COMPLETION, items: [buildItem(RESTRICTION)] });
      await beginProgram('2027-04-07');

      clock.advanceMinutes(dayCount * 24 * 60);
      await relaunchApp();

      expect(getRecords('items')).toMatchObject([{ decision: expectedDecision }]);
    },
  );

  test('stores the sort of the first program as its decisions', async () => {
    await launchApp({ now: AFTER_COMPLETION, items: [buildItem(RESTRICTION)] });

    await beginProgram(START_DATE);

    expect(getRecords('itemDecisions')).toEqual([buildItemDecision({ first: RESTRICTION })]);
  });

  test('keeps both decisions on an item that the first program reintroduced', async () => {
    const itemDecisions = [buildItemDecision({ missed: 'yes', second: RESTRICTION })];
    await launchApp({ now: AFTER_COMPLETION, items: [buildItem(RESTRICTION)], itemDecisions });

    await beginProgram(START_DATE);

    expect(getRecords('itemDecisions')).toEqual(itemDecisions);
  });

  test('recalls the later of two decisions for the new sort', () => {
    const itemDecisions = [buildItemDecision({ second: RESTRICTION })];

    expect(findLatestPolicy(itemDecisions, 'whatsapp')).toEqual(RESTRICTION);
  });

  test.each(['dayProgress', 'valueRatings', 'reviews', 'journal', 'solitude', 'activityLogs'])(
    'keeps the earlier %s',
    async (collection) => {
      const dataset = buildCompleteDataset();
      await launchApp({ now: AFTER_COMPLETION, ...dataset });

      await beginProgram(START_DATE);

      expect(getRecords(collection)).toEqual(dataset[collection]);
    },
  );

  test('leaves the inventory sorted when its start date is refused', async () => {
    await launchApp({ now: AFTER_COMPLETION, items: [buildItem(RESTRICTION)] });

    await catchFieldErrors(() => beginProgram('2027-04-04'));

    expect(getRecords('items')).toEqual([buildItem(RESTRICTION)]);
  });
});
