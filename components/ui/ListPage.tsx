import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, INSET } from '@/constants/layout';

import { Page, PageFrame } from './Page';

// By default FlashList anchors the first visible row, which hides a row inserted above it.
const SCROLL_ANCHORING = { disabled: true };

interface ListPageProps<Item> {
  header: ReactElement;
  footer: ReactNode;
  emptyState: ReactNode;
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
}

/** A page for a list that grows without bound. Only the visible rows are rendered. */
export function ListPage<Item extends { id: string }>({
  header,
  footer,
  emptyState,
  items,
  renderItem,
}: ListPageProps<Item>): ReactElement {
  if (items.length === 0) {
    return (
      <Page footer={footer}>
        {header}
        {emptyState}
      </Page>
    );
  }
  return (
    <PageFrame footer={footer}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.row}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: INSET },
  row: { gap: GAP, paddingBottom: GAP },
});
