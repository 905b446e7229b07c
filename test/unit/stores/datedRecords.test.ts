import { saveActivityLog } from '@/stores/activities';
import { getRecords } from '@/stores/records';
import { saveSlip } from '@/stores/slips';
import { saveSolitudeSession } from '@/stores/solitude';

import { foregroundApp, launchApp } from '../support/app';
import {
  buildActivity,
  buildActivityLog,
  buildItem,
  buildSession,
  buildSlip,
} from '../support/records';
import { catchFieldErrors } from '../support/validation';

beforeEach(() =>
  launchApp({ now: '2027-03-09T01:00Z', items: [buildItem()], activities: [buildActivity()] }),
);

describe.each([
  ['solitude', saveSolitudeSession, buildSession({ minutes: '20' })],
  ['activityLogs', saveActivityLog, buildActivityLog({ minutes: '30' })],
  ['slips', saveSlip, buildSlip()],
])('a record in %s', (collection, saveRecord, input) => {
  test('can be backdated', async () => {
    await saveRecord({ ...input, date: '2027-02-14' });

    expect(getRecords(collection)).toMatchObject([{ date: '2027-02-14' }]);
  });

  test('cannot be dated in the future', async () => {
    expect(await catchFieldErrors(() => saveRecord({ ...input, date: '2027-03-10' }))).toEqual({
      date: 'Choose today or an earlier day.',
    });
  });

  test('keeps its date when it is corrected after a flight west', async () => {
    await saveRecord(input);
    await foregroundApp('2027-03-08T20:00-10:00', 'Pacific/Honolulu');

    await saveRecord({ ...input, note: 'Corrected' });

    expect(getRecords(collection)).toMatchObject([{ date: '2027-03-09', note: 'Corrected' }]);
  });

  test('is saved once on a double tap', async () => {
    await Promise.all([saveRecord(input), saveRecord(input)]);

    expect(getRecords(collection)).toHaveLength(1);
  });
});
