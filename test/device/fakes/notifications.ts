// A stateful expo-notifications. `system` is the state of the phone.
import { Platform } from 'react-native';

import { createEventSource } from './eventSource';
import { timeZone } from './timeZone';

export const AndroidImportance = { NONE: 2, DEFAULT: 5 };
export const PermissionStatus = { GRANTED: 'granted' };
export const SchedulableTriggerInputTypes = { DAILY: 'daily' };

export const PERMISSIONS = {
  undetermined: { status: 'undetermined', granted: false, canAskAgain: true },
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
};

export const notificationTaps = createEventSource();
export const system = {};

export function resetNotifications() {
  system.permission = PERMISSIONS.undetermined;
  system.promptAnswer = PERMISSIONS.granted;
  system.promptCount = 0;
  system.channels = new Map();
  system.requests = [];
  system.handler = null;
}

export const addNotificationResponseReceivedListener = notificationTaps.addListener;

export async function getPermissionsAsync() {
  return system.permission;
}

export async function requestPermissionsAsync() {
  const lacksChannel = Platform.OS === 'android' && system.channels.size === 0;
  if (!lacksChannel) {
    system.promptCount += 1;
    system.permission = system.promptAnswer;
  }
  return system.permission;
}

export async function setNotificationChannelAsync(channelId, channel) {
  // Android ignores a new importance for an existing channel.
  if (!system.channels.has(channelId)) system.channels.set(channelId, channel);
}

export async function getNotificationChannelAsync(channelId) {
  return system.channels.get(channelId) ?? null;
}

export function setNotificationHandler(handler) {
  system.handler = handler;
}

export async function scheduleNotificationAsync(request) {
  // Android arms an absolute instant, so a request stays in the zone in which it was scheduled.
  system.requests.push({ ...request, utcOffsetMinutes: timeZone.getUtcOffsetMinutes(Date.now()) });
}

export async function cancelScheduledNotificationAsync(identifier) {
  system.requests = system.requests.filter((request) => request.identifier !== identifier);
}
