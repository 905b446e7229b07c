import { type ClockReading, countDaysBetween, type LocalDate } from './dates';
import { type Program, PROGRAM_DAY_COUNT, ProgramSchema } from './records/program';
import { parseInput, ValidationError } from './validation';

export const STAGE_DAYS = {
  inventory: { firstDay: 1, lastDay: 3 },
  quiet: { firstDay: 4, lastDay: 27 },
  reintroduce: { firstDay: 28, lastDay: PROGRAM_DAY_COUNT },
} as const;
export type Stage = keyof typeof STAGE_DAYS;

export function getStage(dayNumber: number): Stage {
  if (dayNumber <= STAGE_DAYS.inventory.lastDay) return 'inventory';
  return dayNumber <= STAGE_DAYS.quiet.lastDay ? 'quiet' : 'reintroduce';
}

export function getLatestProgram(programs: readonly Program[]): Program | undefined {
  return programs.at(-1);
}

export function isProgramRunning(program: Program | undefined): boolean {
  return program?.state === 'active' || program?.state === 'paused';
}

/** A scheduled or running program. At most one program is open at a time. */
export function isProgramOpen(program: Program | undefined): boolean {
  return program?.state === 'not_started' || isProgramRunning(program);
}

/** A paused program stays on the day of `pausedOn`. */
function getUnclampedDay(program: Program, today: LocalDate): number {
  const elapsedDays = countDaysBetween(program.startDate, program.pausedOn ?? today);
  return elapsedDays - program.pausedDaysTotal + 1;
}

/** The state that `program` has on `today`. It never precedes the stored state. */
export function getProgramState(program: Program, today: LocalDate): Program['state'] {
  if (program.state !== 'not_started' && program.state !== 'active') return program.state;
  const day = getUnclampedDay(program, today);
  if (day > PROGRAM_DAY_COUNT) return 'completed';
  return day >= 1 ? 'active' : program.state;
}

/** From 1 to 30. Null without a program, before its start and after a reset. */
export function getProgramDay(program: Program | undefined, today: LocalDate): number | null {
  if (!program) return null;
  const state = getProgramState(program, today);
  if (state === 'not_started' || state === 'abandoned') return null;
  if (state === 'completed') return PROGRAM_DAY_COUNT;
  return Math.min(Math.max(getUnclampedDay(program, today), 1), PROGRAM_DAY_COUNT);
}

/** Like `getProgramDay`, but also null once the program is completed. */
export function getRunningDay(program: Program | undefined, today: LocalDate): number | null {
  const isCompleted = program && getProgramState(program, today) === 'completed';
  return isCompleted ? null : getProgramDay(program, today);
}

export function hasReachedStage(
  program: Program | undefined,
  stage: Stage,
  today: LocalDate,
): boolean {
  return (getProgramDay(program, today) ?? 0) >= STAGE_DAYS[stage].firstDay;
}

export function createProgram(id: string, startDate: LocalDate, today: LocalDate): Program {
  if (startDate < today) throw new ValidationError({ startDate: 'Choose today or a later day.' });
  return parseInput(ProgramSchema, {
    id,
    startDate,
    state: 'not_started',
    pausedAt: null,
    pausedOn: null,
    pausedDaysTotal: 0,
    pauses: [],
    completedAt: null,
  });
}

// Each transition returns `program` itself when it does not apply to the current state.

/** Starts or completes `program` if its date for that has come. */
export function applyElapsedTime(program: Program, now: ClockReading): Program {
  const state = getProgramState(program, now.date);
  if (state === program.state) return program;
  return { ...program, state, completedAt: state === 'completed' ? now.timestamp : null };
}

export function applyPause(program: Program, now: ClockReading): Program {
  if (program.state !== 'active') return program;
  return { ...program, state: 'paused', pausedAt: now.timestamp, pausedOn: now.date };
}

export function applyResume(program: Program, now: ClockReading): Program {
  if (program.state !== 'paused') return program;
  const pause = { pausedOn: program.pausedOn ?? now.date, resumedOn: now.date };
  const pausedDays = Math.max(0, countDaysBetween(pause.pausedOn, pause.resumedOn));
  return {
    ...program,
    state: 'active',
    pausedAt: null,
    pausedOn: null,
    pausedDaysTotal: program.pausedDaysTotal + pausedDays,
    pauses: pausedDays > 0 ? [...program.pauses, pause] : program.pauses,
  };
}

export function applyReset(program: Program): Program {
  if (!isProgramOpen(program)) return program;
  return { ...program, state: 'abandoned', pausedAt: null, pausedOn: null };
}
