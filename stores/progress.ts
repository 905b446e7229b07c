import type { Task } from '@/domain/content';
import { createCompositeId } from '@/domain/dataset';
import { listProgramDays, type ProgramDay } from '@/domain/progress';
import { parseRatingsInput, type RatingsInput } from '@/domain/ratings';
import { listCurrentValues } from '@/domain/values';

import { useToday } from './clock';
import { runMutation } from './database';
import { useProgram } from './program';
import { useRecords } from './records';
import { useIsUnlocked } from './unlock';

export function useProgramDays(): ProgramDay[] {
  return listProgramDays({
    program: useProgram(),
    dayProgress: useRecords('dayProgress'),
    isUnlocked: useIsUnlocked(),
    today: useToday(),
  });
}

export function setTaskDone(programId: string, task: Task, done: boolean): Promise<void> {
  return runMutation((database, now) =>
    database.putRecords('dayProgress', {
      id: createCompositeId(programId, task.dayNumber),
      programId,
      dayNumber: task.dayNumber,
      taskId: task.id,
      done,
      doneAt: done ? now.timestamp : null,
      doneOn: done ? now.date : null,
    }),
  );
}

export function saveValueRatings(input: RatingsInput): Promise<void> {
  return runMutation((database) =>
    database.putRecords(
      'valueRatings',
      ...parseRatingsInput(input, listCurrentValues(database.dataset)),
    ),
  );
}
