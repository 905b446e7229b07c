// The native half of react-native-android-widget. The library's JavaScript runs unchanged.

export const PLACED_WIDGET = { widgetName: 'DailyQuote', widgetId: 1, width: 320, height: 140 };

/** `drawing` is the last `{ light, dark }` pair of view trees. */
export const launcher = { drawing: null };

export const androidWidget = {
  async getWidgetInfo(widgetName) {
    return widgetName === PLACED_WIDGET.widgetName ? [PLACED_WIDGET] : [];
  },
  drawWidgetById(drawing) {
    launcher.drawing = drawing;
  },
};
