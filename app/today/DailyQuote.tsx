import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Caption, Text } from '@/components/common/Text';
import { INSET } from '@/constants/layout';
import { QUOTES } from '@/content';
import { selectQuote } from '@/domain/content';
import { useToday } from '@/stores/clock';

export function DailyQuote(): ReactElement {
  const { text, attribution } = selectQuote(QUOTES, useToday());
  return (
    <View role="figure" aria-label="Daily quote" style={styles.quote}>
      <Text size="heading">{text}</Text>
      <Caption>{attribution}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { paddingVertical: INSET } });
