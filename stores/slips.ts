import { validateRecordDate } from '@/domain/logs';
import { type Slip, SlipSchema, type SlipTrigger } from '@/domain/records/inventory';
import { parseInput } from '@/domain/validation';

import { runMutation } from './database';

export interface SlipInput extends Pick<Slip, 'id' | 'date' | 'note'> {
  itemId: string | null;
  trigger: SlipTrigger | null;
}

export function saveSlip(input: SlipInput): Promise<void> {
  return runMutation(async (database, now) => {
    const slip = parseInput(SlipSchema, input);
    validateRecordDate(slip, database.dataset.slips, now.date);
    await database.putRecords('slips', slip);
  });
}

export function deleteSlip(id: string): Promise<void> {
  return runMutation((database) => database.removeRecord('slips', id));
}
