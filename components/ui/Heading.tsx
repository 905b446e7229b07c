import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, Text } from '@/components/common/Text';
import { GAP } from '@/constants/layout';

export interface HeadingProps {
  metadata: string;
  title: string;
  accessory?: ReactNode;
}

export function Heading({ metadata, title, accessory }: HeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <Caption>{metadata}</Caption>
        <Text role="heading" size="title" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP, paddingTop: 20 },
  titles: { flex: 1, gap: 2 },
});
