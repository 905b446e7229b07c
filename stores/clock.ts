import { create } from 'zustand';

import {
  type ClockReading,
  createClockReading,
  type LocalDate,
  MS_PER_MINUTE,
} from '@/domain/dates';
import type { Unsubscribe } from '@/services/appEvents';

import { getServices } from './services';

export const useClockStore = create<{ today: LocalDate }>(() => ({ today: '' }));

export function useToday(): LocalDate {
  return useClockStore((state) => state.today);
}

export function readClock(): ClockReading {
  const { clock } = getServices();
  const epochMs = clock.getEpochMs();
  return createClockReading(epochMs, clock.getUtcOffsetMinutes(epochMs));
}

/** Reads the clock, and publishes its date as today. */
export function refreshToday(): ClockReading {
  const now = readClock();
  if (now.date !== useClockStore.getState().today) useClockStore.setState({ today: now.date });
  return now;
}

/** Refreshes on each full minute, which meets midnight whatever the zone or its clock changes. */
export function startDateRefresh(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function handleTick(): void {
    const epochMs = Date.parse(refreshToday().timestamp);
    timer = setTimeout(handleTick, MS_PER_MINUTE - (epochMs % MS_PER_MINUTE));
  }
  handleTick();
  return () => clearTimeout(timer);
}
