import type { ReactElement } from 'react';

import { useForm } from '@/app/forms/useForm';
import { Button } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { Sheet } from '@/components/ui/Sheet';
import { LENGTH_LIMITS } from '@/domain/fields';

interface CustomValueSheetProps {
  /** May throw a `ValidationError` for `name`. */
  onAdd(name: string): void;
  onClose(): void;
}

export function CustomValueSheet({ onAdd, onClose }: CustomValueSheetProps): ReactElement {
  const form = useForm(() => ({ name: '' }));

  function handleAdd(): void {
    form.runTask(async () => {
      onAdd(form.values.name);
      onClose();
    });
  }

  return (
    <Sheet title="A value of your own" onClose={onClose}>
      <TextField
        autoFocus
        label="Name"
        lengthLimit={LENGTH_LIMITS.valueName}
        onSubmit={handleAdd}
        {...form.getFieldProps('name')}
      />
      <Button variant="filled" label="Add" onPress={handleAdd} />
    </Sheet>
  );
}
