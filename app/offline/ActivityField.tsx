import { type ReactElement, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { createRecordOptions, RadioGroup } from '@/components/common/RadioGroup';
import { getById } from '@/domain/arrays';
import type { OfflineActivity } from '@/domain/records/activities';
import { useRecords } from '@/stores/records';

import { AddActivitySheet } from './AddActivitySheet';

interface ActivityFieldProps {
  label: string;
  selectedId: string | null;
  error: string | undefined;
  onSelect(activity: OfflineActivity): void;
}

/** Chooses one of the participant's activities, or adds one without leaving the form. */
export function ActivityField({
  label,
  selectedId,
  error,
  onSelect,
}: ActivityFieldProps): ReactElement {
  const [initialId] = useState(selectedId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activities = useRecords('activities').filter(
    ({ id, archived }) => !archived || id === initialId,
  );
  return (
    <Field label={label} error={error}>
      {activities.length > 0 && (
        <RadioGroup
          label={label}
          options={createRecordOptions(activities)}
          value={selectedId}
          onChange={(id) => onSelect(getById(activities, id))}
        />
      )}
      <Button isCompact label="Add an activity" icon="plus" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <AddActivitySheet onAdded={onSelect} onClose={() => setIsSheetOpen(false)} />}
    </Field>
  );
}
