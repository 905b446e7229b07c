import type { Clock } from '@/services/clock';
import dayjs from 'dayjs';

import { useDevSettings } from '@/dev/settings';

export const fakeClock: Clock = {
  getEpochMs: () => dayjs().add(useDevSettings.getState().dayOffset, 'day').valueOf(),
  getUtcOffsetMinutes: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
};
