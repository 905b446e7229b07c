import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { ScrollIntoViewContext } from './ScrollArea';
import { Text } from './Text';

const APPEARANCES = {
  error: { icon: 'alert-circle', color: 'error', role: 'alert' },
  success: { icon: 'check', color: 'done', role: 'status' },
  info: { icon: 'info', color: 'text', role: 'status' },
} as const;

export interface NoticeProps {
  kind: keyof typeof APPEARANCES;
  message: string;
}

/** The result of an action. It scrolls into view and is announced to screen readers. */
export function Notice({ kind, message }: NoticeProps): ReactElement {
  const { icon, color, role } = APPEARANCES[kind];
  const viewRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    scrollIntoView(viewRef);
  }, [message, scrollIntoView]);

  return (
    <View ref={viewRef} collapsable={false} role={role} style={styles.notice}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text size="caption" color={color}>
        {message}
      </Text>
    </View>
  );
}

export function ErrorNotice({ message }: { message: string | undefined }): ReactElement | null {
  return message ? <Notice kind="error" message={message} /> : null;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
});
