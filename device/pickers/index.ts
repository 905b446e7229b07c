import type { Pickers } from '@/services/pickers';

import { DatePicker } from './DatePicker';
import { TimePicker } from './TimePicker';

export const devicePickers: Pickers = { DatePicker, TimePicker };
