import type { ReactElement } from 'react';

import { BarList, createDurationBar } from '@/components/art/BarList';
import { Card } from '@/components/ui/Card';
import type { ValueTotal } from '@/domain/totals';
import { getValueLabel } from '@/domain/values';
import { useValueRecords } from '@/stores/profile';

interface ValueTimeCardProps {
  label: string;
  totals: readonly ValueTotal[];
}

export function ValueTimeCard({ label, totals }: ValueTimeCardProps): ReactElement {
  const records = useValueRecords();
  const bars = totals.map(({ value, minutes }) =>
    createDurationBar(getValueLabel(records, value?.id) ?? 'No value linked', minutes),
  );
  return (
    <Card label={label}>
      <BarList bars={bars} />
    </Card>
  );
}
