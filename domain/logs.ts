import { findById } from './arrays';
import type { LocalDate } from './dates';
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
