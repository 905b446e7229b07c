import { groupByOutcome } from '@/domain/reintroduction';
import { addItem, deleteItem } from '@/stores/inventory';
import { getRecords } from '@/stores/records';
import { saveMissedAnswer, saveReintroduction } from '@/stores/reintroduction';
import { StorageError } from '@/test/fakes/storage';

import { foregroundApp, getDataset, launchApp, relaunchApp } from '../support/app';
import { buildItem, buildPolicy } from '../support/records';

const ANSWER = { programId: 'program', itemId: 'whatsapp', missed: 'a_little' };
const RETURN = { ...ANSWER, decision: 'restrict', purpose: 'family', rule: 'Sundays only' };
const REMOVAL = { ...ANSWER, decision: 'remove', purpose: null, rule: '' };

let storage;

/** The group that holds the only item, if any. */
function getOutcome() {
  const groups = groupByOutcome(getDataset(), 'program');
  return Object.keys(groups).find((outcome) => groups[outcome].length > 0);
}

beforeEach(async () => {
  ({ storage } = await launchApp({ now: '2027-03-29T12:00Z', items: [buildItem()] }));
});

test('an item that returns takes its rule and value', async () => {
  await saveReintroduction(RETURN);

  expect(getRecords('items')).toMatchObject([
    { decision: 'restrict', rule: 'Sundays only', valueLink: 'family' },
  ]);
});

test.each([
  ['returned', RETURN],
  ['staysRemoved', REMOVAL],
])('a decision moves the item to the group %s', async (expectedOutcome, input) => {
  await saveReintroduction(input);

  expect(getOutcome()).toBe(expectedOutcome);
});

test('the first decision is kept beside a second that is revised', async () => {
  await saveReintroduction(RETURN);

  await saveReintroduction({ ...RETURN, rule: 'Weekends only' });

  expect(getRecords('itemDecisions')).toMatchObject([
    { first: buildPolicy(), second: { decision: 'restrict', rule: 'Weekends only' } },
  ]);
});

test('whether the item was missed can be stored before the decision', async () => {
  await saveMissedAnswer(ANSWER);

  expect(getRecords('itemDecisions')).toMatchObject([{ missed: 'a_little', second: null }]);
});

test('an undecided item stays pending after day 30', async () => {
  await foregroundApp('2027-04-10T12:00Z');

  expect(getOutcome()).toBe('pending');
});

test('an item whose decision was interrupted stays pending', async () => {
  storage.injectWriteFault('crash', 1);
  await expect(saveReintroduction(RETURN)).rejects.toThrow(StorageError);

  await relaunchApp();

  expect(getOutcome()).toBe('pending');
});

test('a removed item that is deleted and listed again has not returned', async () => {
  await saveReintroduction(REMOVAL);
  await deleteItem('whatsapp');

  await addItem({ name: 'WhatsApp', kind: 'app' });

  expect(getOutcome()).toBeUndefined();
});
