import type { ReactElement } from 'react';

import { DiscardGuard } from '@/app/forms/DiscardGuard';
import { useForm } from '@/app/forms/useForm';
import { StackPage } from '@/app/navigation/StackPage';
import { Button } from '@/components/common/Button';
import { Spacer } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { createPolicyInput } from '@/domain/policies';
import { findLatestPolicy } from '@/domain/reintroduction';
import { joinMetadata } from '@/domain/text';
import { sortItem } from '@/stores/inventory';
import { useRecords } from '@/stores/records';

import { PolicyFields } from './PolicyFields';
import type { ItemStepProps } from './useItemQueue';

export function SortItemStep({ item, position, onNext }: ItemStepProps): ReactElement {
  const form = useForm(() => createPolicyInput(item));
  const previousPolicy = findLatestPolicy(useRecords('itemDecisions'), item.id);

  function handleSave(): void {
    form.run(() => sortItem(item.id, form.values).then(onNext));
  }

  return (
    <StackPage
      metadata={joinMetadata('Inventory', position, item.kind)}
      title={item.name}
      error={form.failure}
      secondaryAction={<Button label="Skip" onPress={onNext} />}
      mainAction={<Button variant="filled" label="Save and next" onPress={handleSave} />}
    >
      {previousPolicy && <Text>{`Last time, you chose to ${previousPolicy.decision} it.`}</Text>}
      <Spacer />
      <PolicyFields form={form} />
      <DiscardGuard isDirty={form.values.rule !== item.rule} />
    </StackPage>
  );
}
