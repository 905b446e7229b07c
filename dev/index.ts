import { deviceFiles } from '@/device/files';
import { devicePickers } from '@/device/pickers';
import type { Services } from '@/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { DevRoot } from './DevRoot';
import { fakeAppEvents } from './fakes/appEvents';
import { browserFiles } from './fakes/browserFiles';
import { browserPickers } from './fakes/browserPickers';
import { fakeClock } from './fakes/clock';
import { fakeReminders } from './fakes/reminders';
import { fakeStore } from './fakes/store';
import { fakeWidgets } from './fakes/widgets';

const isBrowser = Platform.OS === 'web';

const services: Services = {
  appEvents: fakeAppEvents,
  clock: fakeClock,
  files: isBrowser ? browserFiles : deviceFiles,
  pickers: isBrowser ? browserPickers : devicePickers,
  reminders: fakeReminders,
  storage: AsyncStorage,
  store: fakeStore,
  widgets: fakeWidgets,
  createId: randomUUID,
};

registerRootComponent(() => createElement(DevRoot, { services }));
