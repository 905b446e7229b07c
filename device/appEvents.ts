import { addNotificationResponseReceivedListener } from 'expo-notifications';
import { AppState, Linking } from 'react-native';

import type { AppEvents } from '@/services/appEvents';

import { TODAY_URL } from './links';

export const deviceAppEvents: AppEvents = {
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  // The link or reminder that launched the app is not read, since a cold start opens on Today.
  addOpenTodayListener(listener) {
    const reminderSubscription = addNotificationResponseReceivedListener(() => listener());
    const linkSubscription = Linking.addEventListener('url', ({ url }) => {
      if (url === TODAY_URL) listener();
    });
    return () => {
      reminderSubscription.remove();
      linkSubscription.remove();
    };
  },
};
