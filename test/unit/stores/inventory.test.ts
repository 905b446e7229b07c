import { NO_PURPOSE } from '@/domain/policies';
import {
  addItem,
  clearReplacement,
  deleteItem,
  saveItem,
  saveReplacement,
  setQuietStepDone,
  sortItem,
} from '@/stores/inventory';
import { getRecords } from '@/stores/records';

import { launchApp } from '../support/app';
import {
  buildActivity,
  buildItem,
  buildItemDecision,
  buildSlip,
  defineBuilder,
  REPLACEMENT,
} from '../support/records';
import { catchFieldErrors } from '../support/validation';

const buildItemInput = defineBuilder({
  id: 'whatsapp',
  name: 'WhatsApp',
  kind: 'app',
  purpose: NO_PURPOSE,
  decision: 'remove',
  rule: '',
});

describe('addItem', () => {
  test('adds an undecided item with a trimmed name', async () => {
    await launchApp();

    await addItem({ name: '  Game   console ', kind: 'device' });

    expect(getRecords('items')).toMatchObject([
      { name: 'Game console', kind: 'device', decision: 'undecided' },
    ]);
  });

  test('refuses a name that is listed in another case', async () => {
    await launchApp({ items: [buildItem()] });

    expect(await catchFieldErrors(() => addItem({ name: 'whatsapp', kind: 'app' }))).toEqual({
      name: 'WhatsApp is already on your list.',
    });
  });

  test('restores the archived item that has the name', async () => {
    await launchApp({ items: [buildItem({ archived: true })] });

    await addItem({ name: 'WHATSAPP', kind: 'app' });

    expect(getRecords('items')).toMatchObject([{ id: 'whatsapp', archived: false }]);
  });
});

describe('saveItem', () => {
  test('keeps the replacement of a renamed item', async () => {
    const item = buildItem({ replacement: REPLACEMENT });
    await launchApp({ items: [item], activities: [buildActivity()] });

    await saveItem(buildItemInput({ name: 'Whatsapp' }));

    expect(getRecords('items')).toEqual([{ ...item, name: 'Whatsapp' }]);
  });

  test('refuses a rename to the name of an archived item', async () => {
    await launchApp({ items: [buildItem(), buildItem({ id: 'tv', name: 'TV', archived: true })] });

    expect(await catchFieldErrors(() => saveItem(buildItemInput({ name: 'tv' })))).toEqual({
      name: 'Your past records use the name TV. Add it again to bring it back, or choose another name.',
    });
  });

  test('restores an item that was archived while its form was open', async () => {
    await launchApp({ items: [buildItem({ archived: true })] });

    await saveItem(buildItemInput());

    expect(getRecords('items')).toMatchObject([{ archived: false }]);
  });
});

describe('sortItem', () => {
  test('stores the decision with its value and rule', async () => {
    await launchApp({ items: [buildItem({ decision: 'undecided' })] });

    await sortItem('whatsapp', { purpose: 'family', decision: 'restrict', rule: 'After dinner' });

    expect(getRecords('items')).toMatchObject([
      { valueLink: 'family', decision: 'restrict', rule: 'After dinner' },
    ]);
  });
});

describe('setQuietStepDone', () => {
  test.each([
    ['adds a step', 'silence', true, ['sign_out', 'silence']],
    ['never adds a step twice', 'sign_out', true, ['sign_out']],
    ['removes a step', 'sign_out', false, []],
  ])('%s', async (_description, step, isDone, expectedSteps) => {
    await launchApp({ items: [buildItem({ kind: 'service', doneSteps: ['sign_out'] })] });

    await setQuietStepDone('whatsapp', step, isDone);

    expect(getRecords('items')[0].doneSteps).toEqual(expectedSteps);
  });
});

describe('a replacement', () => {
  beforeEach(() => launchApp({ items: [buildItem()], activities: [buildActivity()] }));

  test('is stored on the item, and its value on the activity', async () => {
    await saveReplacement('whatsapp', { ...REPLACEMENT, valueLink: 'craft' });

    expect(getRecords('items')[0].replacement).toEqual(REPLACEMENT);
    expect(getRecords('activities')[0].valueLink).toBe('craft');
  });

  test('requires an activity', async () => {
    const input = { moment: 'In bed', activityId: null, valueLink: null };

    expect(await catchFieldErrors(() => saveReplacement('whatsapp', input))).toEqual({
      activityId: 'Choose what you will do instead.',
    });
  });

  test('can be cleared', async () => {
    await saveReplacement('whatsapp', { ...REPLACEMENT, valueLink: null });

    await clearReplacement('whatsapp');

    expect(getRecords('items')[0].replacement).toBeNull();
  });
});

describe('deleteItem', () => {
  test('removes an item that no record refers to', async () => {
    await launchApp({ items: [buildItem()] });

    await deleteItem('whatsapp');

    expect(getRecords('items')).toEqual([]);
  });

  test.each([
    ['a slip', { slips: [buildSlip()] }],
    ['a past decision', { itemDecisions: [buildItemDecision()] }],
  ])('keeps the name of an item for %s', async (_description, records) => {
    await launchApp({ items: [buildItem()], ...records });

    await deleteItem('whatsapp');

    expect(getRecords('items')).toMatchObject([
      { id: 'whatsapp', name: 'WhatsApp', decision: 'undecided', archived: true },
    ]);
  });
});
