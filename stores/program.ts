import { getById } from '@/domain/arrays';
import type { ClockReading, DateRange, LocalDate } from '@/domain/dates';
import { isLinked } from '@/domain/integrity';
import {
  applyElapsedTime,
  applyPause,
  applyReset,
  applyResume,
  createProgram,
  getLatestProgram,
  getProgramState,
  isProgramRunning,
} from '@/domain/program';
import { type DayRange, getProgramDates } from '@/domain/programDates';
import type { Program } from '@/domain/records/program';
import { resetInventory } from '@/domain/reintroduction';
import { ValidationError } from '@/domain/validation';
import type { Database } from '@/storage/Database';

import { useToday } from './clock';
import { runMutation } from './database';
import { useRecords } from './records';
import { createId } from './services';

type Transition = (program: Program, now: ClockReading) => Program;

/** The latest program, in the state that it has today even if that is not stored yet. */
export function useProgram(): Program | undefined {
  const program = getLatestProgram(useRecords('programs'));
  const today = useToday();
  return program && { ...program, state: getProgramState(program, today) };
}

export function useProgramDates(programId: string, days?: DayRange): DateRange {
  return getProgramDates(getById(useRecords('programs'), programId), useToday(), days);
}

/** Brings the latest program up to `now`, applies `transition`, and stores any change. */
async function saveTransition(
  database: Database,
  now: ClockReading,
  transition: Transition = (program) => program,
): Promise<Program | undefined> {
  const storedProgram = getLatestProgram(database.dataset.programs);
  if (!storedProgram) return undefined;
  const program = transition(applyElapsedTime(storedProgram, now), now);
  if (program === storedProgram) return program;

  // The program is written last, so an interrupted start is completed by the next sync.
  if (storedProgram.state === 'not_started') {
    const { itemDecisions, items } = resetInventory(database.dataset, now.timestamp);
    await database.putRecords('itemDecisions', ...itemDecisions);
    await database.putRecords('items', ...items);
  }
  await database.putRecords('programs', program);
  return program;
}

async function runTransition(transition?: Transition): Promise<void> {
  await runMutation((database, now) => saveTransition(database, now, transition));
}

/** Stores a start or completion, so that a later change of time zone cannot undo it. */
export function syncProgramState(): Promise<void> {
  return runTransition();
}

export function pauseProgram(): Promise<void> {
  return runTransition(applyPause);
}

export function resumeProgram(): Promise<void> {
  return runTransition(applyResume);
}

/** A program that has not started is removed instead, which brings back the one before it. */
export function resetProgram(): Promise<void> {
  return runMutation(async (database, now) => {
    const program = await saveTransition(database, now);
    if (!program) return;
    if (program.state === 'not_started' && !isLinked(database.dataset, 'programs', program.id)) {
      await database.removeRecord('programs', program.id);
    } else {
      await database.putRecords('programs', applyReset(program));
    }
  });
}

/** Moves the start of a scheduled program, or schedules a new one. */
export function beginProgram(startDate: LocalDate): Promise<void> {
  return runMutation(async (database, now) => {
    const latestProgram = await saveTransition(database, now);
    if (isProgramRunning(latestProgram)) {
      throw new ValidationError({ startDate: 'Your reset has already started.' });
    }
    const id = latestProgram?.state === 'not_started' ? latestProgram.id : createId();
    await database.putRecords('programs', createProgram(id, startDate, now.date));
    await saveTransition(database, now);
  });
}
