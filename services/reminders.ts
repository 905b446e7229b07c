import type { LocalTime } from '@/domain/dates';

export type PermissionResult = 'granted' | 'denied';

export interface Reminders {
  /** Never prompts. A permission that has not been requested yet is `denied`. */
  getPermission(): Promise<PermissionResult>;
  /** Prompts if the system still allows a prompt. */
  requestPermission(): Promise<PermissionResult>;
  /** Replaces any scheduled reminder with a daily one at `time` in the current time zone. */
  schedule(time: LocalTime): Promise<void>;
  cancel(): Promise<void>;
  openSystemSettings(): Promise<void>;
}
