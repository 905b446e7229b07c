import { Linking } from 'react-native';

import { deviceReminders } from '@/device/reminders';

import { PERMISSIONS, system } from './fakes/notifications';

describe('getPermission', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['undetermined', 'denied'],
  ])('reports status %s as %s without a prompt', async (status, expected) => {
    system.permission = PERMISSIONS[status];
    expect(await deviceReminders.getPermission()).toBe(expected);
    expect(system.promptCount).toBe(0);
  });
});

describe('requestPermission', () => {
  test.each(['granted', 'denied'])('returns %s from the prompt', async (answer) => {
    system.promptAnswer = PERMISSIONS[answer];
    expect(await deviceReminders.requestPermission()).toBe(answer);
    expect(system.promptCount).toBe(1);
  });

  test.each(['granted', 'denied'])('does not prompt when already %s', async (status) => {
    system.permission = PERMISSIONS[status];
    expect(await deviceReminders.requestPermission()).toBe(status);
    expect(system.promptCount).toBe(0);
  });
});

describe('schedule', () => {
  test('uses a daily trigger with a numeric hour and minute', async () => {
    await deviceReminders.schedule('08:05');
    expect(system.requests).toMatchObject([{ trigger: { type: 'daily', hour: 8, minute: 5 } }]);
  });

  test('replaces the previous reminder', async () => {
    await deviceReminders.schedule('21:00');
    await deviceReminders.schedule('00:30');
    expect(system.requests).toMatchObject([{ trigger: { hour: 0, minute: 30 } }]);
  });

  test('shows a silent banner while the app is open', async () => {
    await deviceReminders.schedule('21:00');
    const behavior = await system.handler.handleNotification();
    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: false });
  });
});

test('cancel removes the reminder', async () => {
  await deviceReminders.schedule('21:00');
  await deviceReminders.cancel();
  expect(system.requests).toEqual([]);
});

test("openSystemSettings opens the app's settings page", async () => {
  await deviceReminders.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
