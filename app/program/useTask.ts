import { TASKS } from '@/content';
import { requireDefined } from '@/domain/assertions';
import type { Task } from '@/domain/content';
import { personalizeLead, type TaskLead } from '@/domain/personalization';
import { useActivityRecords } from '@/stores/activities';
import { useValueRecords } from '@/stores/profile';
import { useProgramDates } from '@/stores/program';
import { useRecords } from '@/stores/records';

/** The task of `dayNumber`, and its lead in the participant's own terms. */
export function useTask(programId: string, dayNumber: number): { task: Task; lead: TaskLead } {
  const task = requireDefined(TASKS[dayNumber - 1], `the task of day ${dayNumber}`);
  const records = {
    ...useValueRecords(),
    ...useActivityRecords(),
    items: useRecords('items'),
    slips: useRecords('slips'),
  };
  return { task, lead: personalizeLead(task, records, useProgramDates(programId)) };
}
