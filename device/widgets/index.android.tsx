import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { PALETTES } from '@/constants/palette';
import type { WidgetContent } from '@/domain/widgets';
import type { Widgets } from '@/services/widgets';

import { deviceClock } from '../clock';
import { getLocalDate } from '../localTime';
import { readWidgetContent, writeWidgetContent } from './androidContentFile';
import { AndroidQuoteWidget } from './AndroidQuoteWidget';
import { WIDGET_NAME } from './widgetName';
import { getWidgetText } from './widgetText';

export const deviceWidgets: Widgets = {
  async publishContent(content) {
    writeWidgetContent(content);
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: () => renderContent(content),
    });
  },
};

export function registerWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
    if (widgetAction !== 'WIDGET_DELETED') renderWidget(renderContent(readWidgetContent()));
  });
}

function renderContent(content: WidgetContent): WidgetRepresentation {
  const text = getWidgetText(content, getLocalDate(deviceClock.getEpochMs()));
  return {
    light: <AndroidQuoteWidget {...text} palette={PALETTES.light} />,
    dark: <AndroidQuoteWidget {...text} palette={PALETTES.dark} />,
  };
}
