import type { ReactElement } from 'react';

import { DiscardGuard } from '@/app/forms/DiscardGuard';
import { useForm } from '@/app/forms/useForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { useCloseScreen } from '@/app/navigation/useCloseScreen';
import { Button } from '@/components/common/Button';
import { Choice } from '@/components/common/Choice';
import { WrapRow } from '@/components/common/layout';
import { TextField } from '@/components/common/TextField';
import { Section } from '@/components/ui/Section';
import { COMMON_ITEMS } from '@/content';
import { hasVisibleText, LENGTH_LIMITS } from '@/domain/fields';
import { hasOnlyName } from '@/domain/inventory';
import { findByName } from '@/domain/names';
import type { TechItem } from '@/domain/records/inventory';
import { addItem, deleteItem, useItems } from '@/stores/inventory';

const COMMON_GROUPS = Object.entries({ app: 'Apps', service: 'Services', device: 'Devices' }).map(
  ([kind, title]) => ({ title, choices: COMMON_ITEMS.filter((item) => item.kind === kind) }),
);

export function ListItemsScreen({ navigation }: ScreenProps<'ListItems'>): ReactElement {
  const items = useItems();
  const form = useForm(() => ({ name: '' }));
  const { isClosing, closeScreen } = useCloseScreen();
  const typedName = form.values.name;
  const ownItems = items.filter((item) => !findByName(COMMON_ITEMS, item.name));
  const groups = [{ title: 'Your own', choices: ownItems }, ...COMMON_GROUPS];

  // The field clears before the write, so that the next name can be typed at once.
  async function addTypedItem(): Promise<void> {
    form.setField('name', '');
    try {
      await addItem(findByName(COMMON_ITEMS, typedName) ?? { name: typedName, kind: 'app' });
    } catch (error) {
      form.setField('name', typedName);
      throw error;
    }
  }

  async function toggleItem(choice: Pick<TechItem, 'name' | 'kind'>): Promise<void> {
    const item = findByName(items, choice.name);
    if (!item) await addItem(choice);
    else if (hasOnlyName(item)) await deleteItem(item.id);
    else navigation.navigate('EditItem', { itemId: item.id });
  }

  async function finishListing(): Promise<void> {
    if (hasVisibleText(typedName)) await addTypedItem();
    closeScreen();
  }

  return (
    <StackPage
      metadata={`Inventory | ${items.length} listed`}
      title="What do you use?"
      error={form.failure}
      mainAction={
        <Button variant="filled" label="Done" onPress={() => form.runTask(finishListing)} />
      }
    >
      <TextField
        label="Type a name, or tap below"
        lengthLimit={LENGTH_LIMITS.name}
        accessory={
          <Button isCompact label="Add" onPress={() => form.runTask(addTypedItem, typedName)} />
        }
        onSubmit={() => form.runTask(addTypedItem, typedName)}
        {...form.getFieldProps('name')}
      />
      {groups
        .filter(({ choices }) => choices.length > 0)
        .map(({ title, choices }) => (
          <Section key={title} title={title}>
            <WrapRow>
              {choices.map((choice) => (
                <Choice
                  key={choice.name}
                  role="checkbox"
                  label={choice.name}
                  isChecked={findByName(items, choice.name) !== undefined}
                  onPress={() => form.runTask(() => toggleItem(choice), choice.name)}
                />
              ))}
            </WrapRow>
          </Section>
        ))}
      <DiscardGuard isDirty={hasVisibleText(typedName) && !isClosing} />
    </StackPage>
  );
}
