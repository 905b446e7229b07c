import { getProfile } from '@/stores/profile';
import { enableReminder, setReminderTime, useReminderStore } from '@/stores/reminder';

import { foregroundApp, launchApp, waitUntilIdle } from '../support/app';
import { buildProfile } from '../support/records';

describe('enableReminder', () => {
  test('schedules 21:00 once the permission is granted', async () => {
    const { reminders } = await launchApp();

    await enableReminder();
    await waitUntilIdle();

    expect(reminders.scheduled.time).toBe('21:00');
  });

  test('leaves the reminder off and reports a refused permission', async () => {
    const { reminders } = await launchApp();
    reminders.promptResult = 'denied';

    await enableReminder();

    expect(getProfile().reminderTime).toBeNull();
    expect(useReminderStore.getState().isPermissionDenied).toBe(true);
  });
});

describe('a reminder set for 21:00 in London', () => {
  let reminders;

  beforeEach(async () => {
    const profile = [buildProfile({ reminderTime: '21:00' })];
    ({ reminders } = await launchApp({ timeZone: 'Europe/London', profile }));
  });

  test('follows a change of its time', async () => {
    await setReminderTime('07:30');
    await waitUntilIdle();

    expect(reminders.scheduled.time).toBe('07:30');
  });

  test('is cancelled when it is turned off', async () => {
    await setReminderTime(null);
    await waitUntilIdle();

    expect(reminders.scheduled).toBeNull();
  });

  test('moves to 21:00 in Tokyo when the app is opened there', async () => {
    await foregroundApp('2027-03-10T15:00+09:00', 'Asia/Tokyo');

    expect(reminders.scheduled).toEqual({ time: '21:00', timeZone: 'Asia/Tokyo' });
  });

  describe('after the permission is withdrawn', () => {
    beforeEach(async () => {
      reminders.permission = 'denied';
      await foregroundApp();
    });

    test('is turned off', () => {
      expect(getProfile().reminderTime).toBeNull();
      expect(reminders.scheduled).toBeNull();
    });

    test('reports the denial', () => {
      expect(useReminderStore.getState().isPermissionDenied).toBe(true);
    });

    test('stops reporting the denial once the permission is granted again', async () => {
      reminders.permission = 'granted';

      await foregroundApp();

      expect(useReminderStore.getState().isPermissionDenied).toBe(false);
    });
  });

  describe('after scheduling has failed', () => {
    beforeEach(async () => {
      jest.spyOn(reminders, 'schedule').mockRejectedValueOnce(new Error('Scheduling failed'));
      await setReminderTime('07:30');
      await waitUntilIdle();
    });

    test('reports the failure', () => {
      expect(useReminderStore.getState().hasSyncFailed).toBe(true);
    });

    test('recovers at the next foreground', async () => {
      await foregroundApp();

      expect(reminders.scheduled.time).toBe('07:30');
      expect(useReminderStore.getState().hasSyncFailed).toBe(false);
    });
  });
});
