import { findById } from './arrays';
import type { LocalDate } from './dates';
import type { ActivityLog } from './records/activities';
import { ValidationError } from './validation';

interface DatedRecord {
  id: string;
  date: LocalDate;
}

/** The fields that the forms of a solitude session and an activity log share. */
export interface TimeLogInput extends DatedRecord {
  /** As typed. */
  minutes: string;
  note: string;
}

/** A stored record may keep a future date, which it gets when the participant travels west. */
export function validateRecordDate(
  record: DatedRecord,
  storedRecords: readonly DatedRecord[],
  today: LocalDate,
): void {
  if (record.date > today && record.date !== findById(storedRecords, record.id)?.date) {
    throw new ValidationError({ date: 'Choose today or an earlier day.' });
  }
}

/** An activity that has logs is archived instead of deleted, so that the logs keep its name. */
export function hasLogs(activityLogs: readonly ActivityLog[], activityId: string): boolean {
  return activityLogs.some((log) => log.activityId === activityId);
}

/** The form values for a stored record, or for a new one that has only an id and a date. */
export function createTimeLogInput({
  id,
  date,
  minutes,
  note = '',
}: DatedRecord & { minutes?: number; note?: string }): TimeLogInput {
  return { id, date, minutes: minutes ? String(minutes) : '', note };
}
