import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, type ViewProps } from 'react-native';

import { FADE_DURATION_MS } from '@/constants/layout';

interface FadeInProps extends ViewProps {
  /** How many points the view moves upwards while it fades in. */
  riseDistance?: number;
}

export function FadeIn({ riseDistance = 0, style, ...viewProps }: FadeInProps): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  const [translateY] = useState(() =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [riseDistance, 0] }),
  );

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      Animated.timing(progress, {
        toValue: 1,
        duration: isMotionReduced ? 0 : FADE_DURATION_MS,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
  }, [progress]);

  return (
    <Animated.View
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
      {...viewProps}
    />
  );
}
