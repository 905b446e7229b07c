import { requireDefined } from '@/domain/assertions';
import { parseMinutes } from '@/domain/fields';
import { type TimeLogInput, validateRecordDate } from '@/domain/logs';
import { type SolitudeSession, SolitudeSessionSchema } from '@/domain/records/solitude';
import { createTimerSession, findDailyLimitViolation, hasTimerExpired } from '@/domain/solitude';
import { parseInput, ValidationError } from '@/domain/validation';
import type { Database } from '@/storage/Database';

import { runMutation } from './database';
import { createId } from './services';

export type SolitudeInput = TimeLogInput & Pick<SolitudeSession, 'source'>;

export interface TimerResult {
  status: 'saved' | 'too_short' | 'needs_confirmation';
  minutes: number;
}

/** Also removes the timer that `session` came from, if any. */
async function writeSession(database: Database, session: SolitudeSession): Promise<void> {
  await database.put('solitude', session);
  await database.remove('timer', session.id);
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
    await database.remove('timer', id);
    await database.remove('solitude', id);
  });
}

export function startTimer(): Promise<void> {
  return runMutation(async (database, { date, timestamp }) => {
    if (database.dataset.timer.length > 0) return;
    await database.put('timer', { id: createId(), date, startedAt: timestamp, stoppedAt: null });
  });
}

export function stopTimer(): Promise<TimerResult> {
  return runMutation(async (database, { timestamp }) => {
    const timer = requireDefined(database.dataset.timer[0], 'a running timer');
    const session = createTimerSession(timer, timestamp);
    const { minutes } = session;

    if (minutes === 0) {
      await database.remove('timer', timer.id);
      return { status: 'too_short', minutes };
    }
    const violation = findDailyLimitViolation(database.dataset.solitude, session);
    if (violation || hasTimerExpired(timer, timestamp)) {
      await database.put('timer', { ...timer, stoppedAt: timer.stoppedAt ?? timestamp });
      return { status: 'needs_confirmation', minutes };
    }
    await writeSession(database, session);
    return { status: 'saved', minutes };
  });
}
