import type { LocalDate } from '@/domain/dates';
import { PROGRAM_DAY_COUNT } from '@/domain/records/program';
import { joinMetadata } from '@/domain/text';
import type { WidgetContent, WidgetSnapshot } from '@/domain/widgets';

export interface WidgetText {
  body: string;
  caption?: string;
}

export function getWidgetText(content: WidgetContent, date: LocalDate): WidgetText {
  if (content.status === 'empty') return { body: 'Open Fallow to begin.' };
  if (content.status === 'locked') return { body: 'Widgets come with the Fallow unlock.' };

  const snapshot = content.snapshots.find(({ dateKey }) => dateKey === date);
  if (!snapshot) return { body: 'Open Fallow for today’s quote.' };
  return { body: snapshot.quoteText, caption: formatCaption(snapshot) };
}

function formatCaption({ attribution, dayNumber }: WidgetSnapshot): string {
  if (dayNumber === null) return attribution;
  return joinMetadata(attribution, `Day ${dayNumber} of ${PROGRAM_DAY_COUNT}`);
}
