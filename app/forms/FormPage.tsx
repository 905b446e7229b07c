import type { ReactElement, ReactNode } from 'react';

import { StackPage } from '@/app/navigation/StackPage';
import { useCloseScreen } from '@/app/navigation/useCloseScreen';
import { Button } from '@/components/common/Button';

import { type Confirmation, ConfirmButton } from './ConfirmButton';
import { DiscardGuard } from './DiscardGuard';
import type { DraftStatus } from './useDraftAutosave';
import type { Form } from './useForm';

interface FormPageProps<Values> {
  metadata: string;
  title: string;
  form: Form<Values>;
  /** For a form that is autosaved. Leaving it needs no confirmation unless the autosave failed. */
  draftStatus?: DraftStatus;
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
  draftStatus,
  deletion,
  children,
  onSave,
  onSaved,
}: FormPageProps<Values>): ReactElement {
  const { isClosing, closeScreen } = useCloseScreen();
  const isAutosaved = draftStatus !== undefined && !draftStatus.error;

  function handleSave(): void {
    if (!isClosing) form.run(() => onSave(form.values).then(onSaved ?? closeScreen));
  }

  return (
    <StackPage
      metadata={metadata}
      title={title}
      error={form.failure ?? draftStatus?.error}
      mainAction={<Button variant="filled" label="Save" onPress={handleSave} />}
      secondaryAction={deletion && <ConfirmButton isIconOnly {...deletion} onDone={closeScreen} />}
    >
      {children}
      <DiscardGuard isDirty={form.isDirty && !isAutosaved && !isClosing} />
    </StackPage>
  );
}
