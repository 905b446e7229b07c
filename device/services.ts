import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services';

import { deviceAppEvents } from './appEvents';
import { deviceClock } from './clock';
import { deviceFiles } from './files';
import { devicePickers } from './pickers';
import { deviceReminders } from './reminders';
import { deviceStore } from './store';
import { deviceWidgets } from './widgets';

export const deviceServices: Services = {
  appEvents: deviceAppEvents,
  clock: deviceClock,
  files: deviceFiles,
  pickers: devicePickers,
  reminders: deviceReminders,
  storage: AsyncStorage,
  store: deviceStore,
  widgets: deviceWidgets,
  createId: randomUUID,
};
