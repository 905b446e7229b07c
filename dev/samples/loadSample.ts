import { replaceDataset } from '@/storage/replace';
import { readClock } from '@/stores/clock';
import { runMaintenance } from '@/stores/database';
import { getServices } from '@/stores/services';
import { create } from 'zustand';

import { createSampleDataset } from './sampleDataset';

/** The app is unmounted meanwhile, because its open screens refer to records that are replaced. */
export const useIsLoadingSample = create<boolean>(() => false);

export async function loadSample(dayNumber: number): Promise<void> {
  const dataset = createSampleDataset({ dayNumber, today: readClock().date });
  useIsLoadingSample.setState(true);
  try {
    await runMaintenance(() => replaceDataset(getServices().storage, dataset));
  } finally {
    useIsLoadingSample.setState(false);
  }
}
