import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

import type { Palette } from '@/constants/palette';
import { FONT_FAMILIES, TYPE_SCALE } from '@/constants/typography';

import { TODAY_URL } from '../links';
import type { WidgetText } from './widgetText';

/** Larger than the app's own values, to match the other widgets on a home screen. */
const PADDING = 16;
const CORNER_RADIUS = 16;

interface AndroidQuoteWidgetProps extends WidgetText {
  palette: Palette;
}

/** The library calls this outside React, so it cannot use hooks. */
export function AndroidQuoteWidget({
  body,
  caption,
  palette,
}: AndroidQuoteWidgetProps): ReactElement {
  return (
    <FlexWidget
      // The widget is drawn as one bitmap, so a screen reader gets only this label.
      accessibilityLabel={caption ? `${body} ${caption}` : body}
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URL }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: PADDING,
        borderRadius: CORNER_RADIUS,
        backgroundGradient: {
          from: palette.gradientStart,
          to: palette.gradientEnd,
          orientation: 'TL_BR',
        },
      }}
    >
      <FlexWidget style={{ flex: 1, width: 'match_parent', height: 0 }}>
        <TextWidget
          text={body}
          style={{
            width: 'match_parent',
            height: 'match_parent',
            adjustsFontSizeToFit: true,
            color: palette.text,
            fontFamily: FONT_FAMILIES.regular,
            fontSize: TYPE_SCALE.heading.fontSize,
          }}
        />
      </FlexWidget>
      {caption ? (
        <TextWidget
          text={caption}
          maxLines={1}
          style={{
            color: palette.secondaryText,
            fontFamily: FONT_FAMILIES.regular,
            fontSize: TYPE_SCALE.caption.fontSize,
          }}
        />
      ) : null}
    </FlexWidget>
  );
}
