import type { ReactElement } from 'react';

import type { FieldProps } from '@/app/forms/useForm';
import { createOptions, RadioGroup } from '@/components/common/RadioGroup';
import { KIND_LABELS } from '@/content/labels';
import type { ItemKind } from '@/domain/records/inventory';

const KIND_OPTIONS = createOptions(KIND_LABELS);

export function KindChoice(props: FieldProps<ItemKind>): ReactElement {
  return <RadioGroup label="Kind" options={KIND_OPTIONS} columnCount={3} {...props} />;
}
