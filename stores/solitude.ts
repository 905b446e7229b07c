import { requireDefined } from '@/domain/assertions';
import { parseMinutes } from '@/domain/fields';
import { type TimeLogInput, validateRecordDate } from '@/domain/logs';
import { type SolitudeSession, SolitudeSessionSchema } from '@/domain/records/solitude';
import {
  createTimerSession,
  findDailyLimitViolation,
  getStopStatus,
  type TimerStatus,
} from '@/domain/solitude';
import { parseInput, ValidationError } from '@/domain/validation';
import type { Database } from '@/storage/Database';

import { runMutation } from './database';
import { createId } from './services';

type SolitudeInput = TimeLogInput & Pick<SolitudeSession, 'source'>;

export interface TimerResult {
  status: TimerStatus;
  minutes: number;
}

/** Also removes the timer that `session` came from, if any. */
async function writeSession(database: Database, session: SolitudeSession): Promise<void> {
  await database.putRecords('solitude', session);
  await database.removeRecord('timer', session.id);
}

export function saveSolitudeSession(input: SolitudeInput): Promise<void> {
  return runMutation(async (database, now) => {
    const { solitude, timer } = database.dataset;
    const minutes = parseMinutes(input.minutes);
    const session = parseInput(SolitudeSessionSchema, { ...input, minutes });
    validateRecordDate(session, [...timer, ...solitude], now.date);
    const violation = findDailyLimitViolation(solitude, session);
    if (violation) throw new ValidationError({ minutes: violation.message });
    await writeSession(database, session);
  });
}

/** Deletes a session, or discards the timer that has `id`. */
export function deleteSolitudeSession(id: string): Promise<void> {
  return runMutation(async (database) => {
    await database.removeRecord('timer', id);
    await database.removeRecord('solitude', id);
  });
}

export function startTimer(): Promise<void> {
  return runMutation(async (database, { date, timestamp }) => {
    if (database.dataset.timer.length > 0) return;
    await database.putRecords('timer', {
      id: createId(),
      date,
      startedAt: timestamp,
      stoppedAt: null,
    });
  });
}

export function stopTimer(): Promise<TimerResult> {
  return runMutation(async (database, { timestamp }) => {
    const timer = requireDefined(database.dataset.timer[0], 'a running timer');
    const session = createTimerSession(timer, timestamp);
    const status = getStopStatus(database.dataset.solitude, session);

    if (status === 'saved') await writeSession(database, session);
    else if (status === 'too_short') await database.removeRecord('timer', timer.id);
    else await database.putRecords('timer', { ...timer, stoppedAt: timer.stoppedAt ?? timestamp });
    return { status, minutes: session.minutes };
  });
}
