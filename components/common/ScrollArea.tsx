import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useCallback,
  useRef,
} from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { GAP, INSET } from '@/constants/layout';

type ViewRef = RefObject<View | null>;

/** Scrolls the enclosing `ScrollArea` by the shortest distance that makes `target` visible. */
export const ScrollIntoViewContext = createContext<(target: ViewRef) => void>(() => {});

export function ScrollArea({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const lastTargetRef = useRef<ViewRef>(null);

  const scrollIntoView = useCallback((target: ViewRef): void => {
    lastTargetRef.current = target;
    if (!contentRef.current) return;
    target.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + GAP - viewport.height;
      const maxOffset = top - GAP;
      const offset = Math.min(Math.max(viewport.top, minOffset), maxOffset);
      if (viewport.height > 0 && offset !== viewport.top) {
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      }
    });
  }, []);

  // The viewport shrinks when the keyboard opens, which can hide the field that has just focused.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk && lastTargetRef.current) scrollIntoView(lastTargetRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      // Lets a hardware keyboard scroll a page that has no control of its own.
      tabIndex={0}
      contentContainerStyle={styles.container}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: INSET, paddingBottom: GAP },
});
