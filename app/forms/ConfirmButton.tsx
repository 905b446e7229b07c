import { type ReactElement, useState } from 'react';

import { Button, IconButton } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Sheet } from '@/components/ui/Sheet';

import { ActionButton } from './ActionButton';

export interface Confirmation {
  /** The label of the button that asks for the confirmation. */
  label: string;
  question: string;
  consequence: string;
  confirmLabel?: string;
  action(): Promise<unknown>;
}

interface ConfirmButtonProps extends Confirmation {
  /** `icon` shows a trash icon instead of `label`. */
  appearance?: 'destructive' | 'outlined' | 'icon';
  onDone?(): void;
}

/** A button for a destructive `action`, which runs only after a confirmation in a sheet. */
export function ConfirmButton({
  label,
  question,
  consequence,
  confirmLabel = 'Delete',
  appearance = 'destructive',
  action,
  onDone,
}: ConfirmButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  async function handleConfirm(): Promise<void> {
    await action();
    setIsOpen(false);
    onDone?.();
  }

  return (
    <>
      {appearance === 'icon' ? (
        <IconButton label={label} icon="trash-2" onPress={() => setIsOpen(true)} />
      ) : (
        <Button variant={appearance} label={label} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <Sheet title={question} onClose={() => setIsOpen(false)}>
          <Text>{consequence}</Text>
          <ActionButton
            variant="destructive"
            label={confirmLabel}
            failureMessage="That did not work. Try again."
            action={handleConfirm}
          />
        </Sheet>
      )}
    </>
  );
}
