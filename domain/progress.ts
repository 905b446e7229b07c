import { listIntegers } from './arrays';
import type { LocalDate } from './dates';
import { getProgramDay, getRunningDay } from './program';
import { type DayProgress, type Program, PROGRAM_DAY_COUNT } from './records/program';

export const FREE_DAY_COUNT = 7;

export type DayState = 'locked' | 'available' | 'done' | 'missed';

export interface ProgramDay {
  dayNumber: number;
  state: DayState;
  /** The day is locked by the missing purchase, whatever its date. */
  requiresUnlock: boolean;
}

interface ProgressContext {
  program: Program | undefined;
  dayProgress: readonly DayProgress[];
  isUnlocked: boolean;
  today: LocalDate;
}

/** A done day stays done even if the date moves back or the purchase is revoked. */
export function listProgramDays({
  program,
  dayProgress,
  isUnlocked,
  today,
}: ProgressContext): ProgramDay[] {
  const reachedDay = getProgramDay(program, today) ?? 0;
  const runningDay = getRunningDay(program, today);
  const programId = program?.state === 'abandoned' ? undefined : program?.id;
  const doneDays = dayProgress
    .filter((progress) => progress.programId === programId && progress.done)
    .map((progress) => progress.dayNumber);

  return listIntegers(1, PROGRAM_DAY_COUNT).map((dayNumber) => {
    if (doneDays.includes(dayNumber)) return { dayNumber, state: 'done', requiresUnlock: false };
    const requiresUnlock = !isUnlocked && dayNumber > FREE_DAY_COUNT;
    if (requiresUnlock || dayNumber > reachedDay) {
      return { dayNumber, state: 'locked', requiresUnlock };
    }
    return { dayNumber, state: dayNumber === runningDay ? 'available' : 'missed', requiresUnlock };
  });
}

export function countDaysInState(days: readonly ProgramDay[], state: DayState): number {
  return days.filter((day) => day.state === state).length;
}
