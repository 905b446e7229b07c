import type { ReactElement, ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/common/Button';
import { isSecondTap } from '@/components/common/doubleTap';
import { ScrollArea } from '@/components/common/ScrollArea';
import { Text } from '@/components/common/Text';
import { createStylesHook } from '@/components/theme';
import { GAP, INSET, LINE_WIDTH, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE } from '@/constants/layout';

import { FadeIn } from './FadeIn';
import { Gradient } from './Gradient';

interface SheetProps {
  title: string;
  closeLabel?: string;
  children: ReactNode;
  onClose(): void;
}

/** A modal that rises from the bottom edge. It is open for as long as it is mounted. */
export function Sheet({
  title,
  closeLabel = 'Cancel',
  children,
  onClose,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function handleBackdropTap(event: GestureResponderEvent): void {
    if (isSecondTap(event)) return;
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        {/* A plain responder, so that the backdrop takes taps but never keyboard focus. */}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleBackdropTap}
        />
        <FadeIn
          riseDistance={40}
          style={[styles.sheet, { marginTop: insets.top + MIN_TOUCH_SIZE }]}
          onAccessibilityEscape={onClose}
        >
          <Gradient style={[styles.panel, { paddingBottom: insets.bottom + INSET }]}>
            <ScrollArea>
              <Text role="heading" size="heading" isStrong>
                {title}
              </Text>
              {children}
            </ScrollArea>
            <View style={styles.footer}>
              <Button label={closeLabel} onPress={onClose} />
            </View>
          </Gradient>
        </FadeIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((palette) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.backdrop },
  sheet: { flexShrink: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  panel: { flexShrink: 1, paddingTop: 20, borderTopWidth: LINE_WIDTH, borderColor: palette.line },
  footer: { paddingHorizontal: INSET, paddingTop: GAP / 2 },
}));
