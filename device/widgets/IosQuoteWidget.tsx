import { Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { ColorScheme, Palette } from '@/constants/palette';

import type { WidgetText } from './widgetText';

/** Every prop is optional, because WidgetKit renders its placeholder with none. */
export interface IosQuoteWidgetProps extends Partial<WidgetText> {
  palettes?: Record<ColorScheme, Palette>;
  url?: string;
}

/**
 * Babel turns this function into a string that the widget extension evaluates. Only @expo/ui's own
 * names are in scope there, so constants arrive as props and helpers cannot be extracted.
 */
export function IosQuoteWidget(
  props: IosQuoteWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const { body = 'Fallow', caption, palettes, url } = props;
  const isLockScreen = environment.widgetFamily === 'accessoryRectangular';
  // iOS 16 adds no margins to a home screen widget.
  const needsPadding = !isLockScreen && !environment.widgetContentMargins;
  // The system chooses the colors on the lock screen and on a tinted home screen.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';
  const palette = isFullColor ? palettes?.[environment.colorScheme ?? 'light'] : undefined;
  const gradient = palette && {
    type: 'linearGradient' as const,
    colors: [palette.gradientStart, palette.gradientEnd],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  };

  return (
    <VStack
      alignment="leading"
      spacing={8}
      modifiers={[
        padding({ all: needsPadding ? 16 : 0 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        containerBackground(gradient ?? 'clear', 'widget'),
        ...(url ? [widgetURL(url)] : []),
      ]}
    >
      <Text
        modifiers={[
          font({ textStyle: isLockScreen ? 'footnote' : 'title3' }),
          foregroundStyle(palette?.text ?? 'primary'),
          minimumScaleFactor(0.6),
        ]}
      >
        {body}
      </Text>
      {caption && !isLockScreen ? (
        <Text
          modifiers={[
            font({ textStyle: 'caption' }),
            foregroundStyle(palette?.secondaryText ?? 'secondary'),
          ]}
        >
          {caption}
        </Text>
      ) : null}
    </VStack>
  );
}
