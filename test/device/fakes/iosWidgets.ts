// expo-widgets, with WidgetKit's rule for choosing a timeline entry.

export const widgetKit = { timeline: [] };

export function createWidget() {
  return {
    updateTimeline(entries) {
      widgetKit.timeline = entries;
    },
  };
}

export function getPropsAt(instant) {
  return widgetKit.timeline.findLast((entry) => entry.date <= new Date(instant)).props;
}
