import type { ReactElement } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { ActionCard } from '@/components/ui/ActionCard';
import { joinMetadata } from '@/domain/text';
import { useToday } from '@/stores/clock';
import { getPromptOnDate, useHasNewEntryDraft } from '@/stores/journal';
import { useProgram } from '@/stores/program';
import { useRecords } from '@/stores/records';

export function PromptCard(): ReactElement {
  const { navigate } = useStackNavigation();
  const today = useToday();
  const prompt = getPromptOnDate(useProgram(), today, today);
  const isDone = useRecords('journal').some((entry) => entry.date === today);
  const hasDraft = useHasNewEntryDraft();
  const status = joinMetadata(isDone && 'done', hasDraft && 'draft kept') || 'not written yet';

  const writeButton = (
    <Button
      isCompact
      label="Write"
      icon={isDone ? 'check' : undefined}
      onPress={() => navigate('EditEntry', {})}
    />
  );
  return (
    <ActionCard label={joinMetadata('Journal', status)} action={writeButton}>
      <Text>{prompt.text}</Text>
    </ActionCard>
  );
}
