import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { PermissionResult, Reminders } from '@/services/reminders';

const REMINDER_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

/** A lock screen shows this text, so it contains nothing of the participant's. */
const REMINDER_CONTENT = { title: 'Fallow', body: 'Today is ready when you are.', sound: true };

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

export const deviceReminders: Reminders = {
  getPermission,

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await createChannel();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted && canAskAgain) {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    }
    return getPermission();
  },

  async schedule(time) {
    const [hour, minute] = time.split(':');
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    await createChannel();
    await cancelReminder();
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: REMINDER_CONTENT,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        hour: Number(hour),
        minute: Number(minute),
      },
    });
  },

  cancel: cancelReminder,

  openSystemSettings: () => Linking.openSettings(),
};

async function getPermission(): Promise<PermissionResult> {
  // On Android, only `status` reflects the app's notification switch; `granted` does not.
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.GRANTED) return 'denied';
  return (await isChannelBlocked()) ? 'denied' : 'granted';
}

function cancelReminder(): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}
