import type { ReactElement } from 'react';

import { useReplacement } from '@/app/inventory/useReplacement';
import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { TechItem } from '@/domain/records/inventory';
import { useValueLabel } from '@/stores/profile';

/** A removed or restricted item with its rule, its replacement, and a button that logs the latter. */
export function RuleRow({ item }: { item: TechItem }): ReactElement {
  const { navigate } = useStackNavigation();
  const replacement = useReplacement(item);
  const itemValueLabel = useValueLabel(item.valueLink);

  const logButton = replacement && (
    <Button
      isCompact
      label="Log"
      accessibilityLabel={`Log ${replacement.activity.name}`}
      onPress={() => navigate('EditActivityLog', { activityId: replacement.activity.id })}
    />
  );
  return (
    <ListRow
      title={item.name}
      detail={[item.rule, replacement?.description].filter(Boolean).join('\n')}
      tag={item.decision === 'remove' ? replacement?.valueLabel : itemValueLabel}
      action={logButton}
      onPress={() => navigate('EditItem', { itemId: item.id })}
    />
  );
}
