import { type ReactElement, type ReactNode, useMemo } from 'react';

import { Heading } from '@/components/ui/Heading';
import { ListPage } from '@/components/ui/ListPage';
import { ListRow } from '@/components/ui/ListRow';
import { formatRecordDate, type LocalDate, sortNewestFirst } from '@/domain/dates';
import { joinMetadata } from '@/domain/text';
import { useToday } from '@/stores/clock';

import { StackBottomBar } from './StackPage';

interface HistoryPageProps<Item> {
  title: string;
  records: readonly Item[];
  emptyState: ReactNode;
  getRowTitle(record: Item): string;
  onOpen(id: string): void;
}

/** Lists dated records, newest first. A tap opens one to correct or delete it. */
export function HistoryPage<Item extends { id: string; date: LocalDate; note: string }>({
  title,
  records,
  emptyState,
  getRowTitle,
  onOpen,
}: HistoryPageProps<Item>): ReactElement {
  const today = useToday();
  const sortedRecords = useMemo(() => sortNewestFirst(records), [records]);
  return (
    <ListPage
      header={<Heading metadata="Newest first" title={title} />}
      footer={<StackBottomBar />}
      emptyState={emptyState}
      items={sortedRecords}
      renderItem={(record) => (
        <ListRow
          title={getRowTitle(record)}
          detail={joinMetadata(formatRecordDate(record.date, today), record.note)}
          onPress={() => onOpen(record.id)}
        />
      )}
    />
  );
}
