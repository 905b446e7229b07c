import type { ReactElement, ReactNode } from 'react';

import { StackPage } from '@/app/navigation/StackPage';
import { useCloseScreen } from '@/app/navigation/useCloseScreen';
import { Button } from '@/components/common/Button';

import { type Confirmation, ConfirmButton } from './ConfirmButton';
import { DiscardGuard } from './DiscardGuard';
import type { DraftForm } from './useDraftForm';
import type { Form } from './useForm';

interface FormPageProps<Values> {
  metadata: string;
  title: string;
  form: Form<Values> | DraftForm<Values>;
  deletion?: Confirmation | false;
  children: ReactNode;
  onSave(values: Values): Promise<void>;
  /** Defaults to closing the screen. */
  onSaved?(): void;
}

/** A screen that edits one record, with Back, Save and an optional Delete. */
export function FormPage<Values>({
  metadata,
  title,
  form,
  deletion,
  children,
  onSave,
  onSaved,
}: FormPageProps<Values>): ReactElement {
  const { isClosing, closeScreen } = useCloseScreen();
  const draftForm = 'getDraft' in form ? form : undefined;
  // A stored draft survives leaving the screen, so only a failed one needs a confirmation.
  const isDirty = draftForm ? draftForm.draftError !== undefined : form.isDirty;

  function handleSave(): void {
    const values = draftForm?.getDraft() ?? form.values;
    if (!isClosing) form.runTask(() => onSave(values).then(onSaved ?? closeScreen));
  }

  return (
    <StackPage
      metadata={metadata}
      title={title}
      error={form.failure ?? draftForm?.draftError}
      mainAction={<Button variant="filled" label="Save" onPress={handleSave} />}
      secondaryAction={
        deletion && <ConfirmButton appearance="icon" {...deletion} onDone={closeScreen} />
      }
    >
      {children}
      <DiscardGuard isDirty={isDirty && !isClosing} />
    </StackPage>
  );
}
