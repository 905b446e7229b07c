import { type ReactElement, useState } from 'react';

import type { Form } from '@/app/forms/useForm';
import { RadioGroup } from '@/components/common/RadioGroup';
import { addDays, formatRecordDate, type LocalDate } from '@/domain/dates';
import { getBackdatingDate } from '@/domain/journal';
import type { JournalDraft } from '@/domain/records/journal';
import { readClock } from '@/stores/clock';
import { getPromptOnDate } from '@/stores/journal';
import { useProgram } from '@/stores/program';

function describeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  return date === addDays(today, -1) ? 'Yesterday' : formatRecordDate(date, today);
}

/** Moves a new entry to yesterday shortly after midnight, or an older draft to today. */
export function EntryDateChoice({ form }: { form: Form<JournalDraft> }): ReactElement | null {
  const program = useProgram();
  const [openedAt] = useState(readClock);
  const [draftDate] = useState(form.values.date);
  const today = openedAt.date;
  const dates = [...new Set([draftDate, getBackdatingDate(openedAt) ?? today, today])].sort();
  if (dates.length === 1) return null;

  function selectDate(date: LocalDate): void {
    form.setField('date', date);
    form.setField('promptId', getPromptOnDate(program, date, today).id);
  }

  return (
    <RadioGroup
      label="This entry is for"
      options={dates.map((date) => ({ value: date, label: describeDate(date, today) }))}
      columnCount={dates.length}
      value={form.values.date}
      onChange={selectDate}
    />
  );
}
