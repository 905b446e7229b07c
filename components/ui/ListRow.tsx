import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SplitRow } from '@/components/common/layout';
import { Caption, Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { GAP, INSET } from '@/constants/layout';

import { Tag } from './Tag';

interface ListRowProps {
  title: string;
  detail?: string;
  tag?: string;
  /** A separate control beside the row. */
  action?: ReactNode;
  onPress(): void;
}

export function ListRow({ title, detail, tag, action, onPress }: ListRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[title, detail, tag].filter(Boolean).join(', ')}
        style={styles.content}
        onPress={onPress}
      >
        <SplitRow accessory={!!tag && <Tag label={tag} />}>
          <Text>{title}</Text>
          {!!detail && <Caption>{detail}</Caption>}
        </SplitRow>
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP },
  content: { flex: 1, justifyContent: 'center', padding: INSET },
});
