import { getById } from '@/domain/arrays';
import type { ClockReading, DateRange, LocalDate } from '@/domain/dates';
import { resetItemDecision } from '@/domain/inventory';
import {
  applyElapsedTime,
  applyPause,
  applyReset,
  applyResume,
  createProgram,
  getProgramState,
  isProgramRunning,
} from '@/domain/program';
import { type DayRange, getProgramDates } from '@/domain/programDates';
import type { Program } from '@/domain/records/program';
import { getItemDecision } from '@/domain/reintroduction';
import { ValidationError } from '@/domain/validation';
import type { Database } from '@/storage/Database';

import { useToday } from './clock';
import { runMutation } from './database';
import { useRecords } from './records';
import { createId } from './services';

type Transition = (program: Program, now: ClockReading) => Program;

/** The latest program, in the state that it has today even if that is not stored yet. */
export function useProgram(): Program | undefined {
  const program = useRecords('programs').at(-1);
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
  const storedProgram = database.dataset.programs.at(-1);
  if (!storedProgram) return undefined;
  const program = transition(applyElapsedTime(storedProgram, now), now);
  if (program !== storedProgram) await database.put('programs', program);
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

export function resetProgram(): Promise<void> {
  return runTransition(applyReset);
}

/** Moves the start of a scheduled program, or begins a new one. */
export function beginProgram(startDate: LocalDate): Promise<void> {
  return runMutation(async (database, now) => {
    const previous = await saveTransition(database, now);
    if (isProgramRunning(previous)) {
      throw new ValidationError({ startDate: 'Your reset has already started.' });
    }
    if (!previous || previous.state === 'not_started') {
      const id = previous?.id ?? createId();
      await database.put('programs', createProgram(id, startDate, now.date));
      return;
    }

    // The previous program keeps its decisions, and the inventory is sorted again.
    const program = createProgram(createId(), startDate, now.date);
    const { items, itemDecisions } = database.dataset;
    const sortedItems = items.filter((item) => item.decision !== 'undecided');
    const decisions = sortedItems.map((item) => getItemDecision(itemDecisions, previous.id, item));
    const unsortedItems = sortedItems.map((item) => resetItemDecision(item, now.timestamp));
    await database.put('itemDecisions', ...decisions);
    await database.put('programs', program);
    await database.put('items', ...unsortedItems);
  });
}
