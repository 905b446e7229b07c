import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/appEvents';

import { refreshToday, startDateRefresh, useClockStore } from './clock';
import { getWritableDatabase, openDatabase, useDatabaseStore } from './database';
import { syncProgramState } from './program';
import { subscribeToRecords } from './records';
import { syncReminder } from './reminder';
import { setServices } from './services';
import { syncUnlockState } from './unlock';
import { syncWidgets } from './widgets';

type SyncTask = () => Promise<void>;

/**
 * Skipped while the records are incomplete, which would look like an empty app. A failed task runs
 * again at the next launch or foreground.
 */
function runInBackground(...tasks: SyncTask[]): void {
  if (!getWritableDatabase()) return;
  for (const task of tasks) {
    task().catch((error: unknown) => console.warn('Background sync failed', error));
  }
}

function syncAll(): void {
  runInBackground(syncProgramState, syncReminder, syncUnlockState, syncWidgets);
}

/** Loads the records, then keeps the program, reminder, unlock and widgets in step with them. */
export function startStores(services: Services): Unsubscribe {
  setServices(services);
  useDatabaseStore.setState({ loadResult: undefined });

  const subscriptions = [
    startDateRefresh(),
    useDatabaseStore.subscribe(() => {
      syncAll();
      runInBackground(() => services.files.deleteExports());
    }),
    services.appEvents.addForegroundListener(() => {
      refreshToday();
      syncAll();
    }),
    services.store.addEntitlementListener(() => runInBackground(syncUnlockState)),
    useClockStore.subscribe(() => runInBackground(syncProgramState, syncWidgets)),
    subscribeToRecords('programs', () => runInBackground(syncWidgets)),
    subscribeToRecords('profile', ([profile], [previous]) => {
      if (profile?.id !== previous?.id) runInBackground(syncUnlockState);
      if (profile?.unlocked !== previous?.unlocked) runInBackground(syncWidgets);
      if (profile?.reminderTime !== previous?.reminderTime) runInBackground(syncReminder);
    }),
  ];
  void openDatabase();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
