import { type GestureResponderEvent, Platform } from 'react-native';

const MAX_INTERVAL_MS = 350;
const MAX_DISTANCE = 24;

let lastTap: { timestamp: number; pageX: number; pageY: number } | undefined;

/**
 * Whether `event` is the second tap of a double tap. The state is global because the first tap
 * often puts another control under the finger, such as the confirmation of a deletion.
 */
export function isSecondTap(event: GestureResponderEvent): boolean {
  // A browser counts clicks itself.
  if (Platform.OS === 'web') return 'detail' in event && event.detail === 2;

  const { timestamp, pageX, pageY } = event.nativeEvent;
  const isRepeat =
    lastTap !== undefined &&
    timestamp - lastTap.timestamp < MAX_INTERVAL_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < MAX_DISTANCE;
  if (!isRepeat) lastTap = { timestamp, pageX, pageY };
  return isRepeat;
}
