import type { ReactElement } from 'react';

import { useForm } from '@/app/forms/useForm';
import { Button } from '@/components/common/Button';
import { WrapRow } from '@/components/common/layout';
import { ErrorNotice } from '@/components/common/Notice';
import { TextField } from '@/components/common/TextField';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SUGGESTIONS } from '@/content';
import { LENGTH_LIMITS } from '@/domain/fields';
import { findByName } from '@/domain/names';
import type { OfflineActivity } from '@/domain/records/activities';
import { addActivityByName, useActivities } from '@/stores/activities';

interface AddActivitySheetProps {
  onAdded(activity: OfflineActivity): void;
  onClose(): void;
}

export function AddActivitySheet({ onAdded, onClose }: AddActivitySheetProps): ReactElement {
  const form = useForm(() => ({ name: '' }));
  const activities = useActivities();
  const suggestions = SUGGESTIONS.filter(({ name }) => !findByName(activities, name));

  function handleAdd(name: string): void {
    form.runTask(() => addActivityByName(name).then(onAdded).then(onClose));
  }

  return (
    <Sheet title="Add an activity" onClose={onClose}>
      <TextField
        label="Name"
        lengthLimit={LENGTH_LIMITS.name}
        accessory={
          <Button
            isCompact
            variant="filled"
            label="Add"
            onPress={() => handleAdd(form.values.name)}
          />
        }
        onSubmit={() => handleAdd(form.values.name)}
        {...form.getFieldProps('name')}
      />
      <ErrorNotice message={form.failure} />
      <Section title="Or take a suggestion">
        <WrapRow>
          {suggestions.map(({ id, name }) => (
            <Button key={id} isCompact label={name} onPress={() => handleAdd(name)} />
          ))}
        </WrapRow>
      </Section>
    </Sheet>
  );
}
