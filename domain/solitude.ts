import { type LocalDate, MS_PER_MINUTE, type Timestamp } from './dates';
import { MAX_SESSION_MINUTES } from './fields';
import type { SolitudeSession, SolitudeTimer } from './records/solitude';
import { formatCount, formatNumber } from './text';
import { sumMinutes } from './totals';

const MAX_DAILY_MINUTES = 1440;

type SessionDuration = Pick<SolitudeSession, 'id' | 'date' | 'minutes'>;

export function sumMinutesOnDate(sessions: readonly SolitudeSession[], date: LocalDate): number {
  return sumMinutes(sessions.filter((session) => session.date === date));
}

interface DailyLimitViolation {
  remainingMinutes: number;
  message: string;
}

/** A stored session with the id of `candidate` is not counted, since `candidate` replaces it. */
export function findDailyLimitViolation(
  sessions: readonly SolitudeSession[],
  candidate: SessionDuration,
): DailyLimitViolation | undefined {
  const otherSessions = sessions.filter((session) => session.id !== candidate.id);
  const loggedMinutes = sumMinutesOnDate(otherSessions, candidate.date);
  const remainingMinutes = Math.max(0, MAX_DAILY_MINUTES - loggedMinutes);
  if (candidate.minutes <= remainingMinutes) return undefined;

  const limit = `A day holds at most ${formatNumber(MAX_DAILY_MINUTES)} minutes of solitude.`;
  const remainder =
    remainingMinutes > 0
      ? `That day has room for ${formatCount(remainingMinutes, 'more minute')}.`
      : 'That day is full.';
  return { remainingMinutes, message: `${limit} ${remainder}` };
}

/** Clamped to the range from 0 to `MAX_SESSION_MINUTES`, whatever the clock has done. */
export function getElapsedMs(timer: SolitudeTimer, now: Timestamp): number {
  const elapsedMs = Date.parse(timer.stoppedAt ?? now) - Date.parse(timer.startedAt);
  return Math.min(Math.max(elapsedMs, 0), MAX_SESSION_MINUTES * MS_PER_MINUTE);
}

/** The session stays on the timer's start date, and has 0 minutes during the first minute. */
export function createTimerSession(timer: SolitudeTimer, now: Timestamp): SolitudeSession {
  const minutes = Math.floor(getElapsedMs(timer, now) / MS_PER_MINUTE);
  return { id: timer.id, date: timer.date, minutes, source: 'timer', note: '' };
}

/** A timer also stops by itself at `MAX_SESSION_MINUTES`. */
export function hasTimerStopped(timer: SolitudeTimer, now: Timestamp): boolean {
  return timer.stoppedAt !== null || createTimerSession(timer, now).minutes === MAX_SESSION_MINUTES;
}

export type TimerStatus = 'saved' | 'too_short' | 'needs_confirmation';

/** What becomes of the timer's `session` when the participant stops it. */
export function getStopStatus(
  sessions: readonly SolitudeSession[],
  session: SolitudeSession,
): TimerStatus {
  if (session.minutes === 0) return 'too_short';
  const isAtLimit =
    session.minutes === MAX_SESSION_MINUTES || findDailyLimitViolation(sessions, session);
  return isAtLimit ? 'needs_confirmation' : 'saved';
}
