import type { AppEvents } from '@/services/appEvents';
import { AppState } from 'react-native';

import { useDevSettings } from '@/dev/settings';

const openTodayListeners = new Set<() => void>();

export function emitOpenToday(): void {
  openTodayListeners.forEach((listener) => listener());
}

export const fakeAppEvents: AppEvents = {
  // A change in the dev panel counts as a return from the system's settings.
  addForegroundListener(listener) {
    const unsubscribeFromSettings = useDevSettings.subscribe(listener);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => {
      unsubscribeFromSettings();
      subscription.remove();
    };
  },
  addOpenTodayListener(listener) {
    openTodayListeners.add(listener);
    return () => openTodayListeners.delete(listener);
  },
};
