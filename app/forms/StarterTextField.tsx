import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/common/Button';
import { WrapRow } from '@/components/common/layout';
import { TextField } from '@/components/common/TextField';

interface StarterTextFieldProps extends ComponentProps<typeof TextField> {
  starters: readonly string[];
}

/** A text field with phrases that one tap appends to what is already typed. */
export function StarterTextField({ starters, ...fieldProps }: StarterTextFieldProps): ReactElement {
  const { value, onChange } = fieldProps;

  function appendStarter(starter: string): void {
    const text = value.replace(/[\s.,]+$/, '');
    if (text.toLowerCase().includes(starter.toLowerCase())) return;
    onChange(text === '' ? starter : `${text}, ${starter.toLowerCase()}`);
  }

  return (
    <>
      <TextField {...fieldProps} />
      <WrapRow>
        {starters.map((starter) => (
          <Button key={starter} isCompact label={starter} onPress={() => appendStarter(starter)} />
        ))}
      </WrapRow>
    </>
  );
}
