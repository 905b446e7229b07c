import { createWidget } from 'expo-widgets';

import type { Widgets } from '@/services/widgets';

import { IosQuoteWidget } from './IosQuoteWidget';
import { createTimeline } from './iosTimeline';
import { WIDGET_NAME } from './widgetName';

const widget = createWidget(WIDGET_NAME, IosQuoteWidget);

export const deviceWidgets: Widgets = {
  async publishContent(content) {
    widget.updateTimeline(createTimeline(content));
  },
};

/** iOS needs no task: WidgetKit advances the published timeline without running the app. */
export function registerWidgetTask(): void {}
