import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Caption, Text } from '@/components/common/Text';
import { GAP } from '@/constants/layout';

interface HeadingProps {
  metadata: string;
  title: string;
  accessory?: ReactNode;
}

export function Heading({ metadata, title, accessory }: HeadingProps): ReactElement {
  // A screen reader notices a new route, but not a step that replaces another within one route.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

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
