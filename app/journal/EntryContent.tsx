import type { ReactElement } from 'react';

import { SplitRow } from '@/components/common/layout';
import { Caption, Text } from '@/components/common/Text';
import { PROMPTS } from '@/content';
import { MOOD_LABELS } from '@/content/labels';
import { findById } from '@/domain/arrays';
import { formatRecordDate } from '@/domain/dates';
import type { JournalEntry } from '@/domain/records/journal';
import { useToday } from '@/stores/clock';

interface EntryContentProps {
  entry: JournalEntry;
  /** Without it, the whole text is shown. */
  maxLineCount?: number;
}

export function EntryContent({ entry, maxLineCount }: EntryContentProps): ReactElement {
  const today = useToday();
  return (
    <>
      <SplitRow accessory={<Caption>{`Mood | ${MOOD_LABELS[entry.mood - 1]}`}</Caption>}>
        <Text isStrong>{formatRecordDate(entry.date, today)}</Text>
      </SplitRow>
      <Caption>{findById(PROMPTS, entry.promptId)?.text}</Caption>
      <Text numberOfLines={maxLineCount}>{entry.text}</Text>
    </>
  );
}
