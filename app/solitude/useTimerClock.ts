import { useEffect, useState } from 'react';

import type { Timestamp } from '@/domain/dates';
import type { SolitudeTimer } from '@/domain/records/solitude';
import { readClock } from '@/stores/clock';

const TICK_INTERVAL_MS = 1000;

/** The current time, updated every second while there is a `timer`. */
export function useTimerClock(timer: SolitudeTimer | undefined): Timestamp {
  const [now, setNow] = useState(readClock);
  useEffect(() => {
    if (!timer) return undefined;
    const interval = setInterval(() => setNow(readClock()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [timer]);
  return now.timestamp;
}
