// Replaces what lies under device/: the local native modules and the libraries with native code.
import { NativeModules } from 'react-native';

import { androidWidget } from './fakes/androidWidgets';
import { connectAppEvents } from './fakes/appEvents';
import { playBilling, resetBilling, storeKit } from './fakes/billing';
import { resetFileSystem } from './fakes/fileSystem';
import { resetNotifications } from './fakes/notifications';
import { setDeviceTimeZone, timeZone } from './fakes/timeZone';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./fakes/fileSystem'));
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));
jest.mock('expo-notifications', () => jest.requireActual('./fakes/notifications'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-widgets', () => jest.requireActual('./fakes/iosWidgets'));

connectAppEvents();
Object.assign(NativeModules, {
  AndroidWidget: androidWidget,
  // The picker library requires these at import. Tests intercept its dialog before they are used.
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  RNCTimePicker: {},
});
Object.assign(globalThis.expo.modules, {
  FallowPlayBilling: playBilling,
  FallowStoreKit: storeKit,
  FallowTimeZone: timeZone,
});

beforeEach(() => {
  resetBilling();
  resetFileSystem();
  resetNotifications();
  setDeviceTimeZone('UTC');
});
