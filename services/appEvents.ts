export type Unsubscribe = () => void;

export interface AppEvents {
  /** Calls `listener` each time the app returns to the foreground. */
  addForegroundListener(listener: () => void): Unsubscribe;
  /** Calls `listener` when a reminder, widget, link or voice shortcut requests the Today tab. */
  addOpenTodayListener(listener: () => void): Unsubscribe;
}
