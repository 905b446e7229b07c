import { type ReactElement, useState } from 'react';

import type { Form } from '@/app/forms/useForm';
import { RadioGroup } from '@/components/common/RadioGroup';
import type { LocalDate } from '@/domain/dates';
import { getBackdatingDate } from '@/domain/journal';
import type { JournalDraft } from '@/domain/records/journal';
import { readClock } from '@/stores/clock';
import { getPromptOnDate } from '@/stores/journal';
import { useProgram } from '@/stores/program';

/** Shortly after midnight, lets a new entry belong to the day that has just ended. */
export function EntryDateChoice({ form }: { form: Form<JournalDraft> }): ReactElement | null {
  const program = useProgram();
  const [openedAt] = useState(readClock);
  const yesterday = getBackdatingDate(openedAt);
  if (!yesterday) return null;

  function selectDate(date: LocalDate): void {
    form.setField('date', date);
    form.setField('promptId', getPromptOnDate(program, date, openedAt.date).id);
  }

  return (
    <RadioGroup
      label="This entry is for"
      options={[
        { value: yesterday, label: 'Yesterday' },
        { value: openedAt.date, label: 'Today' },
      ]}
      columnCount={2}
      value={form.values.date}
      onChange={selectDate}
    />
  );
}
