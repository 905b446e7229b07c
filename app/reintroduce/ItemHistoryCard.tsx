import type { ReactElement } from 'react';

import { describeSlips } from '@/app/rules/describeSlips';
import { Caption, Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import type { ItemDecision, TechItem } from '@/domain/records/inventory';
import { getItemHistory } from '@/domain/reintroduction';
import { formatDuration } from '@/domain/text';
import type { ActivityTotal } from '@/domain/totals';
import { useActivityRecords } from '@/stores/activities';
import { useValueLabel } from '@/stores/profile';
import { useProgramDates } from '@/stores/program';
import { useRecords } from '@/stores/records';

function describeReplacementTime(total: ActivityTotal | undefined): string {
  if (!total) return 'It had no planned replacement.';
  if (total.minutes === 0) return `No time logged for ${total.activity.name}, its replacement.`;
  return `${formatDuration(total.minutes)} of ${total.activity.name} in its place.`;
}

interface ItemHistoryCardProps {
  item: TechItem;
  decision: ItemDecision;
}

export function ItemHistoryCard({ item, decision }: ItemHistoryCardProps): ReactElement {
  const records = { ...useActivityRecords(), slips: useRecords('slips') };
  const { replacement, slips } = getItemHistory(records, item, useProgramDates(decision.programId));
  const valueLabel = useValueLabel(decision.first.valueLink);
  const otherPurpose = decision.first.practicalNeed ? 'a practical need' : 'none of your values';
  return (
    <Card label="When you sorted it, you said">
      <Text>{`It serves ${valueLabel ?? otherPurpose}.`}</Text>
      <Caption>Since then</Caption>
      <Text>{`${describeReplacementTime(replacement)} ${describeSlips(slips)}`}</Text>
    </Card>
  );
}
