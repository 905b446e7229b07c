import type { PermissionResult } from '@/services/reminders';
import type { PurchaseOutcome } from '@/services/store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const STORAGE_KEY = 'devSettings';

/** What the fakes do. It is stored beside the app's data, so it survives a reload. */
export interface DevSettings {
  dayOffset: number;
  storeOutcome: PurchaseOutcome | 'unreachable' | 'unresponsive';
  /** `restorable` is a purchase that only Restore finds, as after a reinstall. */
  storeAccount: 'none' | 'restorable' | 'owned' | 'revoked';
  notificationPermission: PermissionResult;
}

export const useDevSettings = create<DevSettings>(() => ({
  dayOffset: 0,
  storeOutcome: 'purchased',
  storeAccount: 'none',
  notificationPermission: 'granted',
}));

export async function loadDevSettings(): Promise<void> {
  useDevSettings.setState(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
}

export function updateDevSettings(changes: Partial<DevSettings>): Promise<void> {
  useDevSettings.setState(changes);
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(useDevSettings.getState()));
}
