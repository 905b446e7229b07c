import type { ReactElement } from 'react';

import { type Confirmation, ConfirmButton } from '@/app/forms/ConfirmButton';
import { FormPage } from '@/app/forms/FormPage';
import { useDraftForm } from '@/app/forms/useDraftForm';
import { useInitialRecord } from '@/app/forms/useInitialRecord';
import type { ScreenProps } from '@/app/navigation/routes';
import { RatingField } from '@/components/common/RatingField';
import { Text } from '@/components/common/Text';
import { TextField } from '@/components/common/TextField';
import { Card } from '@/components/ui/Card';
import { PROMPTS } from '@/content';
import { MOOD_LABELS } from '@/content/labels';
import { findById } from '@/domain/arrays';
import { formatRecordDate, type LocalDate } from '@/domain/dates';
import { LENGTH_LIMITS } from '@/domain/fields';
import { getDayOnDate } from '@/domain/programDates';
import { joinMetadata } from '@/domain/text';
import { useToday } from '@/stores/clock';
import {
  deleteJournalDraft,
  deleteJournalEntry,
  openJournalDraft,
  saveJournalDraft,
  saveJournalEntry,
} from '@/stores/journal';
import { useProgram } from '@/stores/program';
import { useRecordIds } from '@/stores/records';

import { EntryDateChoice } from './EntryDateChoice';

/** `Day 12 | Fri 12 Mar`. */
function useDateLabel(date: LocalDate): string {
  const today = useToday();
  const dayNumber = getDayOnDate(useProgram(), date, today);
  return joinMetadata(dayNumber !== null && `Day ${dayNumber}`, formatRecordDate(date, today));
}

export function EditEntryScreen({ navigation, route }: ScreenProps<'EditEntry'>): ReactElement {
  const { entryId } = route.params;
  const isNew = entryId === undefined;
  const form = useDraftForm(() => openJournalDraft(entryId), saveJournalDraft);
  const draft = form.values;
  const hasDraft = useRecordIds('journalDrafts').includes(draft.id);
  const isResumedEdit = useInitialRecord('journalDrafts', entryId) !== undefined;
  const dateLabel = useDateLabel(draft.date);

  const draftDeletion: Confirmation = {
    label: isNew ? 'Discard draft' : 'Discard unsaved changes',
    question: 'Discard this draft?',
    consequence: isNew ? 'What you wrote here will be gone.' : 'The saved entry stays as it was.',
    confirmLabel: 'Discard',
    action: () => deleteJournalDraft(draft.id),
  };
  const entryDeletion: Confirmation = {
    label: 'Delete entry',
    question: 'Delete this entry?',
    consequence: 'It cannot be brought back.',
    action: () => deleteJournalEntry(draft.id),
  };

  return (
    <FormPage
      metadata={dateLabel}
      title="Journal"
      form={form}
      deletion={isNew ? hasDraft && draftDeletion : entryDeletion}
      onSave={saveJournalEntry}
    >
      {isNew && <EntryDateChoice form={form} />}
      <Card>
        <Text>{findById(PROMPTS, draft.promptId)?.text}</Text>
      </Card>
      <TextField
        label="Your entry"
        size="page"
        autoFocus={isNew}
        lengthLimit={LENGTH_LIMITS.journalText}
        status={hasDraft && !form.draftError ? 'Draft kept' : undefined}
        isUncontrolled
        {...form.getFieldProps('text')}
        onChange={(text) => form.setText('text', text)}
      />
      <RatingField label="Mood" ratingLabels={MOOD_LABELS} {...form.getFieldProps('mood')} />
      {isResumedEdit && <ConfirmButton {...draftDeletion} onDone={navigation.goBack} />}
    </FormPage>
  );
}
