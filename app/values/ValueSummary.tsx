import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Caption, Text } from '@/components/common/Text';
import type { Value } from '@/domain/records/profile';

export function ValueSummary({ values }: { values: readonly Value[] }): ReactElement {
  return (
    <>
      {values.map(({ id, name, meaning }) => (
        <View key={id}>
          <Text isStrong>{name}</Text>
          {meaning !== '' && <Caption>{meaning}</Caption>}
        </View>
      ))}
    </>
  );
}
