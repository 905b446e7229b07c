import type { ReactElement } from 'react';

import { FormPage } from '@/app/forms/FormPage';
import { useForm } from '@/app/forms/useForm';
import { useInitialRecord } from '@/app/forms/useInitialRecord';
import type { ScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { Spacer } from '@/components/common/layout';
import { TextField } from '@/components/common/TextField';
import { Card } from '@/components/ui/Card';
import { LENGTH_LIMITS } from '@/domain/fields';
import { LIMITING_DECISIONS } from '@/domain/inventory';
import { createPolicyInput, UNDECIDED_POLICY } from '@/domain/policies';
import { deleteItem, type ItemInput, saveItem } from '@/stores/inventory';
import { createId } from '@/stores/services';

import { KindChoice } from './KindChoice';
import { PolicyFields } from './PolicyFields';

export function EditItemScreen({ navigation, route }: ScreenProps<'EditItem'>): ReactElement {
  const item = useInitialRecord('items', route.params.itemId);
  const form = useForm<ItemInput>(() => ({
    id: item?.id ?? createId(),
    name: item?.name ?? '',
    kind: item?.kind ?? 'app',
    ...createPolicyInput(item ?? UNDECIDED_POLICY),
  }));
  const deletion = item && {
    label: 'Delete item',
    question: `Delete ${item.name}?`,
    consequence: 'It leaves your inventory and your rules. Slips and past decisions keep its name.',
    action: () => deleteItem(item.id),
  };

  return (
    <FormPage
      metadata="Inventory"
      title={item?.name ?? 'New item'}
      form={form}
      deletion={deletion}
      onSave={saveItem}
    >
      <Spacer />
      <Card>
        <TextField label="Name" lengthLimit={LENGTH_LIMITS.name} {...form.getFieldProps('name')} />
        <KindChoice {...form.getFieldProps('kind')} />
      </Card>
      <PolicyFields form={form} />
      {item && LIMITING_DECISIONS.includes(form.values.decision) && (
        <Button
          label="Its replacement"
          icon="repeat"
          onPress={() => navigation.navigate('EditReplacement', { itemId: item.id })}
        />
      )}
    </FormPage>
  );
}
