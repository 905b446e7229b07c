import { timeZone } from '@/modules/time-zone';
import type { Clock } from '@/services/clock';

export const deviceClock: Clock = {
  getEpochMs: () => Date.now(),

  // Hermes caches the time zone for the life of the process, so `Date` is only the fallback.
  getUtcOffsetMinutes: (epochMs) =>
    timeZone?.getUtcOffsetMinutes(epochMs) ?? -new Date(epochMs).getTimezoneOffset(),
};
