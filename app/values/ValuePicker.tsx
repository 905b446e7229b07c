import { type ReactElement, useState } from 'react';

import type { Form } from '@/app/forms/useForm';
import { Button } from '@/components/common/Button';
import { Choice } from '@/components/common/Choice';
import { Grid, Spacer } from '@/components/common/layout';
import { ErrorNotice } from '@/components/common/Notice';
import { Caption, Text } from '@/components/common/Text';
import { PRESET_VALUE_NAMES } from '@/content';
import { findByName } from '@/domain/names';
import { MAX_VALUE_COUNT, type Value } from '@/domain/records/profile';
import { addToSelection, validateValueCount, type ValuesInput } from '@/domain/values';
import { useRecords } from '@/stores/records';
import { createId } from '@/stores/services';

import { CustomValueSheet } from './CustomValueSheet';

const PRESETS = PRESET_VALUE_NAMES.map((name) => ({ name }));

export function ValuePicker({ form }: { form: Form<ValuesInput> }): ReactElement {
  const storedValues = useRecords('values');
  // Kept so that a second tap brings back a custom value, or a meaning that is not saved yet.
  const [deselectedValues, setDeselectedValues] = useState<Value[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selection = form.values.values;
  const customNames = [...selection, ...deselectedValues]
    .map(({ name }) => name)
    .filter((name) => name !== '' && !findByName(PRESETS, name));

  function selectValue(name: string): void {
    const candidate = { id: createId(), name, meaning: '' };
    const knownValues = [...deselectedValues, ...storedValues];
    form.setField('values', addToSelection(selection, candidate, knownValues));
  }

  function toggleValue(name: string): void {
    const selectedValue = findByName(selection, name);
    if (!selectedValue) return selectValue(name);
    const remainingValues = selection.filter((value) => value !== selectedValue);
    form.setField('values', remainingValues);
    setDeselectedValues([selectedValue, ...deselectedValues]);
  }

  function openSheet(): void {
    validateValueCount(selection.length + 1);
    setIsSheetOpen(true);
  }

  return (
    <>
      <Text>Choose up to five. Every later decision is weighed against them.</Text>
      <Spacer />
      <Grid columnCount={2}>
        {[...PRESET_VALUE_NAMES, ...new Set(customNames.sort())].map((name) => (
          <Choice
            key={name}
            role="checkbox"
            label={name}
            isChecked={findByName(selection, name) !== undefined}
            onPress={() => form.runTask(async () => toggleValue(name))}
          />
        ))}
      </Grid>
      <Button
        label="Custom value"
        icon="plus"
        onPress={() => form.runTask(async () => openSheet())}
      />
      {form.fieldErrors.values ? (
        <ErrorNotice message={form.fieldErrors.values} />
      ) : (
        <Caption isCentered>{`${selection.length} of ${MAX_VALUE_COUNT} chosen`}</Caption>
      )}
      {isSheetOpen && (
        <CustomValueSheet onAdd={selectValue} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
