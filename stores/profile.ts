import { requireDefined } from '@/domain/assertions';
import type { Dataset } from '@/domain/dataset';
import type { Profile, Value } from '@/domain/records/profile';
import {
  createProfile,
  getValueLabel,
  listCurrentValues,
  parseValuesInput,
  type ValuesInput,
} from '@/domain/values';

import { runMutation } from './database';
import { getRecords, useRecords } from './records';
import { createId } from './services';

export function useProfile(): Profile | undefined {
  return useRecords('profile')[0];
}

export function getProfile(): Profile | undefined {
  return getRecords('profile')[0];
}

export function useValueRecords(): Pick<Dataset, 'profile' | 'values'> {
  return { profile: useRecords('profile'), values: useRecords('values') };
}

export function useCurrentValues(): Value[] {
  return listCurrentValues(useValueRecords());
}

export function useValueLabel(valueId: string | null | undefined): string | undefined {
  return getValueLabel(useValueRecords(), valueId);
}

/** Creates the profile if there is none. Values that `input` omits become past values. */
export function saveValues(input: ValuesInput): Promise<void> {
  return runMutation(async (database, now) => {
    const { values, intention } = parseValuesInput(input, database.dataset.values);
    const profile = database.dataset.profile[0] ?? createProfile(createId(), now.timestamp);
    await database.putRecords('values', ...values);
    await database.putRecords('profile', {
      ...profile,
      values: values.map(({ id }) => id),
      intention,
    });
  });
}

export function updateProfile(
  changes: Partial<Pick<Profile, 'appearance' | 'reminderTime' | 'unlocked' | 'unlockCheckedAt'>>,
): Promise<void> {
  return runMutation(async (database) => {
    const profile = requireDefined(database.dataset.profile[0], 'the profile');
    await database.putRecords('profile', { ...profile, ...changes });
  });
}
