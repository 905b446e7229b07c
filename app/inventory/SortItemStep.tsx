import type { ReactElement } from 'react';

import { useForm } from '@/app/forms/useForm';
import { Spacer } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { COMMON_ITEMS } from '@/content';
import { findByName } from '@/domain/names';
import { createPolicyInput } from '@/domain/policies';
import { findLatestPolicy } from '@/domain/reintroduction';
import { joinMetadata } from '@/domain/text';
import { sortItem } from '@/stores/inventory';
import { useRecords } from '@/stores/records';

import { ItemStepPage } from './ItemStepPage';
import { KindChoice } from './KindChoice';
import { PolicyFields } from './PolicyFields';
import type { ItemStepProps } from './useItemQueue';

export function SortItemStep({ item, position, onNext }: ItemStepProps): ReactElement {
  const form = useForm(() => ({ kind: item.kind, ...createPolicyInput(item) }));
  const previousPolicy = findLatestPolicy(useRecords('itemDecisions'), item.id);
  // Quick listing files an unknown name as an app, and the checklist depends on the kind.
  const isKindUncertain = !findByName(COMMON_ITEMS, item.name);
  return (
    <ItemStepPage
      metadata={joinMetadata('Inventory', position, form.values.kind)}
      item={item}
      form={form}
      skipLabel="Skip"
      onSave={() => sortItem(item.id, form.values)}
      onNext={onNext}
    >
      {isKindUncertain && <KindChoice {...form.getFieldProps('kind')} />}
      {previousPolicy && <Text>{`Last time, you chose to ${previousPolicy.decision} it.`}</Text>}
      <Spacer />
      <PolicyFields form={form} />
    </ItemStepPage>
  );
}
