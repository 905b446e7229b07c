import { createDataset } from '@/storage/collections';
import { replaceDataset } from '@/storage/replace';
import { useClockStore } from '@/stores/clock';
import { useDatabaseStore } from '@/stores/database';
import { startStores } from '@/stores/lifecycle';
import { getRecords, publishDataset } from '@/stores/records';
import { useReminderStore } from '@/stores/reminder';
import { exportData, importData } from '@/stores/userData';
import { createPickedFile } from '@/test/fakes/files';
import { createFakeServices } from '@/test/fakes/services';

import { buildDataset, EMPTY_DATASET } from './datasets';
import { NOW } from './records';

let services;
let stopStores;

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(async () => {
  if (services) await killApp();
  jest.restoreAllMocks();
});

/**
 * Creates fresh fake services and returns them, without starting the stores. Storage holds
 * `buildDataset(records)`, so the defaults give noon on day 9 of an unlocked program.
 */
export async function installApp({ now = NOW, timeZone = 'UTC', ...records } = {}) {
  if (services) await killApp();
  services = createFakeServices(now, timeZone);
  await replaceDataset(services.storage, buildDataset(records));
  services.storage.writes = [];
  return services;
}

export async function startApp() {
  stopStores = startStores(services);
  await waitUntilIdle();
}

/** Calls `installApp` with `options`, then `startApp`. */
export async function launchApp(options) {
  await installApp(options);
  await startApp();
  return services;
}

/** Drops every pending write and all in-memory state. */
async function killApp() {
  stopStores?.();
  services.storage.crash();
  await jest.runAllTimersAsync();
  services.storage.restart();
  publishDataset(EMPTY_DATASET);
  useReminderStore.setState(useReminderStore.getInitialState());
}

export async function relaunchApp() {
  await killApp();
  await startApp();
}

/** Returns to the app, first moving the clock to `timestamp` and `timeZone` where given. */
export async function foregroundApp(timestamp, timeZone) {
  if (timestamp) services.clock.setTime(timestamp);
  if (timeZone) services.clock.setTimeZone(timeZone);
  services.appEvents.emitForeground();
  await waitUntilIdle();
}

/** Resolves once every queued write and background sync has ended. */
export async function waitUntilIdle() {
  do {
    await jest.advanceTimersByTimeAsync(services.storage.writeDelayMs);
  } while (services.storage.pendingWriteCount > 0);
}

export async function exportText() {
  await exportData();
  return services.files.exportedFiles.at(-1).text;
}

export function importText(text) {
  services.files.pickedFile = createPickedFile(text);
  return importData();
}

export function getDataset() {
  return createDataset(getRecords);
}

export function getLatestProgram() {
  return getRecords('programs').at(-1);
}

export function getToday() {
  return useClockStore.getState().today;
}

export function listLoadProblems() {
  return useDatabaseStore.getState().loadResult.problems;
}
