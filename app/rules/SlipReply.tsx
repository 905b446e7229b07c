import type { ReactElement } from 'react';

import { useReplacement } from '@/app/inventory/useReplacement';
import { useStackNavigation } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { ValueSummary } from '@/app/values/ValueSummary';
import { Illustration } from '@/components/art/Illustration';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { findById } from '@/domain/arrays';
import type { TechItem } from '@/domain/records/inventory';
import { useCurrentValues } from '@/stores/profile';

/** Answers a slip with the participant's own replacement for `item`, and its value. */
export function SlipReply({ item }: { item: TechItem }): ReactElement {
  const { goBack, navigate } = useStackNavigation();
  const replacement = useReplacement(item);
  const values = useCurrentValues();
  const linkedValue = findById(values, replacement?.activity.valueLink);
  return (
    <StackPage
      metadata="Slip noted"
      title="Carry on from here"
      mainAction={<Button variant="filled" label="Done" onPress={goBack} />}
    >
      <Text>You noticed, and you stopped. The rest of the day is still yours.</Text>
      <Illustration name="field" />
      <Card label={`Your plan for ${item.name}`}>
        {item.rule !== '' && <Text>{item.rule}</Text>}
        {replacement ? (
          <Text size="heading">{replacement.description}</Text>
        ) : (
          <Button
            label="Choose a replacement"
            onPress={() => navigate('EditReplacement', { itemId: item.id })}
          />
        )}
      </Card>
      <Card label="What you are making room for">
        <ValueSummary values={linkedValue ? [linkedValue] : values} />
      </Card>
    </StackPage>
  );
}
