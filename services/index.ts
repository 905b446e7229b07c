import type { AppEvents } from './appEvents';
import type { Clock } from './clock';
import type { Files } from './files';
import type { Pickers } from './pickers';
import type { Reminders } from './reminders';
import type { KeyValueStorage } from './storage';
import type { Store } from './store';
import type { Widgets } from './widgets';

/** Everything that the app needs from its platform. An entry point passes it to `<App>`. */
export interface Services {
  appEvents: AppEvents;
  clock: Clock;
  files: Files;
  pickers: Pickers;
  reminders: Reminders;
  storage: KeyValueStorage;
  store: Store;
  widgets: Widgets;
  createId(): string;
}
