import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { ListPage } from '@/components/ui/ListPage';
import { GAP, INSET } from '@/constants/layout';
import { sortNewestFirst } from '@/domain/dates';
import { formatCount, joinMetadata } from '@/domain/text';
import { useHasNewEntryDraft } from '@/stores/journal';
import { useRecordIds, useRecords } from '@/stores/records';

import { EntryContent } from './EntryContent';

export function JournalScreen(): ReactElement {
  const { navigate } = useStackNavigation();
  const journal = useRecords('journal');
  const entries = useMemo(() => sortNewestFirst(journal), [journal]);
  const draftIds = useRecordIds('journalDrafts');
  const hasNewDraft = useHasNewEntryDraft();
  const entryCount = formatCount(entries.length, 'entry', 'entries');

  const writeButton = (
    <Button
      variant="filled"
      label="Write"
      icon="edit-3"
      onPress={() => navigate('EditEntry', {})}
    />
  );
  return (
    <ListPage
      header={
        <Heading metadata={joinMetadata(entryCount, hasNewDraft && 'draft kept')} title="Journal" />
      }
      footer={<BottomBar mainAction={writeButton} />}
      emptyState={
        <EmptyState
          icon="edit-3"
          title="Nothing written yet."
          hint="Each day has one question. Tap Write to answer today’s, in a line or a page."
        />
      }
      items={entries}
      renderItem={(entry) => (
        <Touchable
          style={styles.entry}
          onPress={() => navigate('EditEntry', { entryId: entry.id })}
        >
          <EntryContent entry={entry} maxLineCount={3} />
          {draftIds.includes(entry.id) && <Caption isStrong>Has unsaved changes</Caption>}
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({ entry: { gap: GAP / 2, padding: INSET } });
