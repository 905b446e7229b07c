import { getPeriodTotals } from '@/domain/totals';
import { getValueLabel } from '@/domain/values';
import { getProfile, saveValues } from '@/stores/profile';
import { getRecords } from '@/stores/records';

import { getDataset, launchApp } from '../support/app';
import { EMPTY_DATASET } from '../support/datasets';
import {
  buildActivity,
  buildActivityLog,
  buildItem,
  buildProfile,
  CRAFT,
  FAMILY,
  TODAY,
} from '../support/records';
import { catchFieldErrors } from '../support/validation';

const HOME = { ...FAMILY, name: 'Home' };

function selectValues(...values) {
  return saveValues({ values, intention: '' });
}

describe('saveValues', () => {
  test('creates a locked profile during onboarding', async () => {
    await launchApp(EMPTY_DATASET);

    await saveValues({ values: [FAMILY], intention: ' Be here. ' });

    expect(getProfile()).toMatchObject({
      values: ['family'],
      intention: 'Be here.',
      appearance: 'system',
      reminderTime: null,
      unlocked: false,
    });
  });

  test('keeps the settings of an existing profile', async () => {
    await launchApp({ profile: [buildProfile({ appearance: 'dark' })] });

    await selectValues(CRAFT);

    expect(getProfile()).toEqual(buildProfile({ appearance: 'dark', values: ['craft'] }));
  });

  test('lets two values swap their names', async () => {
    await launchApp();

    await selectValues({ ...FAMILY, name: 'Craft' }, { ...CRAFT, name: 'Family' });

    expect(getRecords('values')).toMatchObject([{ name: 'Craft' }, { name: 'Family' }]);
  });

  test.each([
    ['no value', [], { values: 'Choose at least one value.' }],
    ['a blank name', [{ ...FAMILY, name: ' ' }], { 'values.0.name': 'Type a name first.' }],
    [
      'two names that differ only in case',
      [FAMILY, { ...CRAFT, name: 'FAMILY' }],
      { 'values.1.name': 'You already have a value called Family.' },
    ],
    [
      'a rename to the name of a past value',
      [{ ...FAMILY, name: 'craft' }],
      {
        'values.0.name':
          'Craft is one of your past values. Go back and choose it, or use another name.',
      },
    ],
  ])('refuses %s', async (_description, values, expectedErrors) => {
    await launchApp();

    expect(await catchFieldErrors(() => selectValues(...values))).toEqual(expectedErrors);
  });
});

describe('a value that an item and an activity link', () => {
  function getItemValueLabel() {
    return getValueLabel(getDataset(), getRecords('items')[0].valueLink);
  }

  beforeEach(() =>
    launchApp({
      items: [buildItem({ valueLink: 'family' })],
      activities: [buildActivity({ valueLink: 'family' })],
      activityLogs: [buildActivityLog({ minutes: 30 })],
    }),
  );

  test('shows its new name after a rename', async () => {
    await selectValues(HOME, CRAFT);

    expect(getItemValueLabel()).toBe('Home');
  });

  test('shows as a past value once it is removed', async () => {
    await selectValues(HOME, CRAFT);

    await selectValues(CRAFT);

    expect(getItemValueLabel()).toBe('Home (past value)');
  });

  test('keeps its minutes once it is removed', async () => {
    await selectValues(CRAFT);

    const { valueTotals } = getPeriodTotals(getDataset(), { start: TODAY, end: TODAY });
    expect(valueTotals).toContainEqual({ value: FAMILY, minutes: 30 });
  });
});
