import type { LocalTime } from '@/domain/dates';
import type { PermissionResult, Reminders } from '@/services/reminders';
import { create } from 'zustand';

import { updateDevSettings, useDevSettings } from '@/dev/settings';

export const useScheduledReminder = create<{ time: LocalTime | null }>(() => ({ time: null }));

async function getPermission(): Promise<PermissionResult> {
  return useDevSettings.getState().notificationPermission;
}

export const fakeReminders: Reminders = {
  getPermission,
  requestPermission: getPermission,
  schedule: async (time) => useScheduledReminder.setState({ time }),
  cancel: async () => useScheduledReminder.setState({ time: null }),
  // Acts as if the participant had allowed notifications there and come back.
  openSystemSettings: () => updateDevSettings({ notificationPermission: 'granted' }),
};
