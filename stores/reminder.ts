import { create } from 'zustand';

import type { LocalTime } from '@/domain/dates';

import { createTaskQueue } from './async';
import { getProfile, updateProfile } from './profile';
import { getServices } from './services';

const DEFAULT_REMINDER_TIME = '21:00';

export const useReminderStore = create(() => ({ isPermissionDenied: false, hasSyncFailed: false }));

const enqueueTask = createTaskQueue();

export function setReminderTime(reminderTime: LocalTime | null): Promise<void> {
  return updateProfile({ reminderTime });
}

export async function enableReminder(): Promise<void> {
  const permission = await getServices().reminders.requestPermission();
  useReminderStore.setState({ isPermissionDenied: permission === 'denied' });
  if (permission === 'granted') await setReminderTime(DEFAULT_REMINDER_TIME);
}

async function applyReminderTime(): Promise<void> {
  const { reminders } = getServices();
  const isGranted = (await reminders.getPermission()) === 'granted';
  const reminderTime = getProfile()?.reminderTime;

  if (reminderTime && isGranted) await reminders.schedule(reminderTime);
  else await reminders.cancel();

  if (isGranted) {
    useReminderStore.setState({ isPermissionDenied: false });
  } else if (reminderTime) {
    useReminderStore.setState({ isPermissionDenied: true });
    await setReminderTime(null);
  }
}

/** Makes the system's schedule match the profile. A withdrawn permission turns the reminder off. */
export function syncReminder(): Promise<void> {
  return enqueueTask(applyReminderTime).then(
    () => useReminderStore.setState({ hasSyncFailed: false }),
    () => useReminderStore.setState({ hasSyncFailed: true }),
  );
}
