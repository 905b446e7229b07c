import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollArea } from '@/components/common/ScrollArea';
import { MAX_CONTENT_WIDTH } from '@/constants/layout';

import { FadeIn } from './FadeIn';
import { Gradient } from './Gradient';

interface PageProps {
  /** Stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The background, safe area and centered column of a screen whose `children` scroll themselves. */
export function PageFrame({ footer, children }: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };
  return (
    <Gradient style={[styles.fill, safeAreaStyle]}>
      {/* Edge-to-edge Android does not resize for the keyboard, so both platforms need padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <FadeIn style={styles.column}>
          {children}
          {footer}
        </FadeIn>
      </KeyboardAvoidingView>
    </Gradient>
  );
}

export function Page({ footer, children }: PageProps): ReactElement {
  return (
    <PageFrame footer={footer}>
      <ScrollArea>{children}</ScrollArea>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
