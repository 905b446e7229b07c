import { getRecords } from '@/stores/records';
import { deleteSlip, saveSlip } from '@/stores/slips';

import { getDataset, launchApp } from '../support/app';
import { buildDayProgress, buildItem, buildSlip } from '../support/records';
import { catchFieldErrors } from '../support/validation';

beforeEach(() => launchApp({ items: [buildItem()], dayProgress: [buildDayProgress()] }));

test('a slip changes no other record', async () => {
  const previousDataset = getDataset();

  await saveSlip(buildSlip());

  expect(getDataset()).toEqual({ ...previousDataset, slips: [buildSlip()] });
});

test('a slip requires an item and a trigger', async () => {
  const input = buildSlip({ itemId: null, trigger: null });

  expect(await catchFieldErrors(() => saveSlip(input))).toEqual({
    itemId: 'Choose which one it was.',
    trigger: 'Choose what set it off.',
  });
});

test('a slip can be corrected', async () => {
  await saveSlip(buildSlip());

  await saveSlip(buildSlip({ trigger: 'tired' }));

  expect(getRecords('slips')).toMatchObject([{ trigger: 'tired' }]);
});

test('a slip can be deleted', async () => {
  await saveSlip(buildSlip());

  await deleteSlip('slip');

  expect(getRecords('slips')).toEqual([]);
});
