import type { ReactElement } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { KIND_LABELS } from '@/content/labels';
import type { TechItem } from '@/domain/records/inventory';
import { useValueLabel } from '@/stores/profile';

function describeItem(item: TechItem): string {
  if (item.decision === 'restrict') return item.rule;
  return item.practicalNeed ? 'A practical need' : KIND_LABELS[item.kind];
}

function ItemRow({ item }: { item: TechItem }): ReactElement {
  const { navigate } = useStackNavigation();
  const valueLabel = useValueLabel(item.valueLink);
  return (
    <ListRow
      title={item.name}
      detail={describeItem(item)}
      tag={valueLabel}
      onPress={() => navigate('EditItem', { itemId: item.id })}
    />
  );
}

interface ItemSectionProps {
  title: string;
  items: readonly TechItem[];
}

export function ItemSection({ title, items }: ItemSectionProps): ReactElement {
  return (
    <Section title={title}>
      {items.map((item) => (
        <ItemRow key={item.id} item={item} />
      ))}
    </Section>
  );
}
