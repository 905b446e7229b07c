import type { WidgetTimelineEntry } from 'expo-widgets';

import { PALETTES } from '@/constants/palette';
import { addDays, type LocalDate } from '@/domain/dates';
import type { WidgetContent } from '@/domain/widgets';

import { deviceClock } from '../clock';
import { TODAY_URL } from '../links';
import { getLocalDate, getLocalInstant } from '../localTime';
import type { IosQuoteWidgetProps } from './IosQuoteWidget';
import { getWidgetText } from './widgetText';

/**
 * One entry for now, and one for the midnight that ends each snapshot. WidgetKit shows the last
 * entry indefinitely; it falls after the last snapshot, so it has no quote or day number.
 */
export function createTimeline(content: WidgetContent): WidgetTimelineEntry<IosQuoteWidgetProps>[] {
  const nowMs = deviceClock.getEpochMs();
  const today = getLocalDate(nowMs);
  const snapshots = content.status === 'unlocked' ? content.snapshots : [];
  const midnightEntries = snapshots
    .map((snapshot) => addDays(snapshot.dateKey, 1))
    .filter((date) => date > today)
    .map((date) => ({ date: getLocalInstant(date, '00:00'), props: createProps(content, date) }));
  return [{ date: new Date(nowMs), props: createProps(content, today) }, ...midnightEntries];
}

/** Props are stored in UserDefaults, which raises an exception on a null or undefined value. */
function createProps(content: WidgetContent, date: LocalDate): IosQuoteWidgetProps {
  return { ...getWidgetText(content, date), palettes: PALETTES, url: TODAY_URL };
}
