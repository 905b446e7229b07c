import type { ReactElement, ReactNode } from 'react';

import { ConfirmButton } from '@/app/forms/ConfirmButton';
import { DiscardGuard } from '@/app/forms/DiscardGuard';
import type { Form } from '@/app/forms/useForm';
import { StackPage } from '@/app/navigation/StackPage';
import { Button } from '@/components/common/Button';
import type { PolicyInput } from '@/domain/policies';

import type { ItemStepProps } from './useItemQueue';

interface ItemStepPageProps extends Omit<ItemStepProps, 'position'> {
  metadata: string;
  form: Form<PolicyInput>;
  skipLabel: string;
  children: ReactNode;
  onSave(): Promise<void>;
}

/** The page for one item of a queue. It asks before a typed rule is skipped or left behind. */
export function ItemStepPage({
  metadata,
  item,
  form,
  skipLabel,
  children,
  onSave,
  onNext,
}: ItemStepPageProps): ReactElement {
  const hasUnsavedRule = form.values.rule !== item.rule;

  function handleSave(): void {
    form.runTask(() => onSave().then(onNext));
  }

  const skipButton = hasUnsavedRule ? (
    <ConfirmButton
      appearance="outlined"
      label={skipLabel}
      question="Go on without saving?"
      consequence="The rule you wrote has not been saved."
      confirmLabel="Discard"
      action={async () => onNext()}
    />
  ) : (
    <Button label={skipLabel} onPress={onNext} />
  );
  return (
    <StackPage
      metadata={metadata}
      title={item.name}
      error={form.failure}
      secondaryAction={skipButton}
      mainAction={<Button variant="filled" label="Save and next" onPress={handleSave} />}
    >
      {children}
      <DiscardGuard isDirty={hasUnsavedRule} />
    </StackPage>
  );
}
