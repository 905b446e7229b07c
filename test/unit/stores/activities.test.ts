import {
  addActivityByName,
  deleteActivity,
  deleteActivityLog,
  saveActivity,
  saveActivityLog,
} from '@/stores/activities';
import { getRecords } from '@/stores/records';

import { launchApp } from '../support/app';
import { buildActivity, buildActivityLog, buildItem, REPLACEMENT } from '../support/records';
import { catchFieldErrors } from '../support/validation';

describe('addActivityByName', () => {
  test('copies the category of a suggestion', async () => {
    await launchApp();

    await addActivityByName('Sketching');

    expect(getRecords('activities')).toMatchObject([{ category: 'craft', fromSuggestion: true }]);
  });

  test('files any other name under the category other', async () => {
    await launchApp();

    await addActivityByName('Beekeeping');

    expect(getRecords('activities')).toMatchObject([{ category: 'other', fromSuggestion: false }]);
  });

  test('restores an archived activity with its value', async () => {
    await launchApp({ activities: [buildActivity({ valueLink: 'craft', archived: true })] });

    await addActivityByName(' sketching ');

    expect(getRecords('activities')).toEqual([buildActivity({ valueLink: 'craft' })]);
  });
});

describe('saveActivity', () => {
  const newActivity = buildActivity({ id: 'new', name: 'SKETCHING' });

  test('refuses a name that is listed in another case', async () => {
    await launchApp({ activities: [buildActivity()] });

    expect(await catchFieldErrors(() => saveActivity(newActivity))).toEqual({
      name: 'Sketching is already on your list.',
    });
  });

  test('restores the archived activity that has the name', async () => {
    await launchApp({ activities: [buildActivity({ archived: true })] });

    await saveActivity(newActivity);

    expect(getRecords('activities')).toMatchObject([{ id: 'sketching', archived: false }]);
  });

  test('requires a name and a category', async () => {
    await launchApp();
    const input = buildActivity({ name: '', category: null });

    expect(await catchFieldErrors(() => saveActivity(input))).toEqual({
      name: 'Type a name first.',
      category: 'Choose a category.',
    });
  });
});

describe('deleteActivity', () => {
  test('removes an activity without logs', async () => {
    await launchApp({ activities: [buildActivity()] });

    await deleteActivity('sketching');

    expect(getRecords('activities')).toEqual([]);
  });

  test('archives an activity with logs', async () => {
    await launchApp({ activities: [buildActivity()], activityLogs: [buildActivityLog()] });

    await deleteActivity('sketching');

    expect(getRecords('activities')).toEqual([buildActivity({ archived: true })]);
  });

  test.each([
    ['removed', []],
    ['archived', [buildActivityLog()]],
  ])('clears the replacements that use the %s activity', async (_description, activityLogs) => {
    const items = [buildItem({ replacement: REPLACEMENT })];
    await launchApp({ items, activities: [buildActivity()], activityLogs });

    await deleteActivity('sketching');

    expect(getRecords('items')[0].replacement).toBeNull();
  });
});

describe('an activity log', () => {
  beforeEach(() =>
    launchApp({ activities: [buildActivity()], activityLogs: [buildActivityLog()] }),
  );

  test('can be corrected, with its minutes as typed', async () => {
    await saveActivityLog(buildActivityLog({ minutes: ' 045 ' }));

    expect(getRecords('activityLogs')).toEqual([buildActivityLog({ minutes: 45 })]);
  });

  test('requires an activity and whole minutes', async () => {
    const input = buildActivityLog({ activityId: null, minutes: '1.5' });

    expect(await catchFieldErrors(() => saveActivityLog(input))).toEqual({
      activityId: 'Choose an activity.',
      minutes: 'Minutes must be a whole number from 1 to 720.',
    });
  });

  test('can be deleted', async () => {
    await deleteActivityLog('log');

    expect(getRecords('activityLogs')).toEqual([]);
  });
});
