import { deviceReminders } from '@/device/reminders';

import { AndroidImportance, system } from './fakes/notifications';

test('the trigger names a channel that exists', async () => {
  await deviceReminders.schedule('21:00');
  expect([...system.channels.keys()]).toEqual([system.requests[0].trigger.channelId]);
});

test('prompts on Android 13, where the status is denied before the first request', async () => {
  system.permission = { status: 'denied', granted: false, canAskAgain: true };
  expect(await deviceReminders.requestPermission()).toBe('granted');
});

test("the permission is denied when the app's notifications are switched off", async () => {
  system.permission = { status: 'denied', granted: true, canAskAgain: true };
  expect(await deviceReminders.getPermission()).toBe('denied');
});

test('the permission is denied when only the channel is switched off', async () => {
  await deviceReminders.requestPermission();
  const [channel] = system.channels.values();
  channel.importance = AndroidImportance.NONE;
  expect(await deviceReminders.getPermission()).toBe('denied');
});
