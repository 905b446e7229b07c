import { findById } from '@/domain/arrays';
import type { OfflineActivity } from '@/domain/records/activities';
import type { TechItem } from '@/domain/records/inventory';
import { useValueLabel } from '@/stores/profile';
import { useRecords } from '@/stores/records';

interface ReplacementDetails {
  activity: OfflineActivity;
  /** `In a queue, instead: Reading`. */
  description: string;
  valueLabel: string | undefined;
}

export function useReplacement({ replacement }: TechItem): ReplacementDetails | undefined {
  const activity = findById(useRecords('activities'), replacement?.activityId);
  const valueLabel = useValueLabel(activity?.valueLink);
  if (!activity) return undefined;
  const prefix = replacement?.moment ? `${replacement.moment}, instead` : 'Instead';
  return { activity, description: `${prefix}: ${activity.name}`, valueLabel };
}
