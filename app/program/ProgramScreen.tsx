import type { ReactElement } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { useOpenPaidScreen } from '@/app/paywall/useOpenPaidScreen';
import { ReviewList } from '@/app/review/ReviewList';
import { Button } from '@/components/common/Button';
import { Spacer } from '@/components/common/layout';
import { Heading } from '@/components/ui/Heading';
import { Page } from '@/components/ui/Page';
import { formatRecordDate, type LocalDate } from '@/domain/dates';
import { hasReachedStage } from '@/domain/program';
import { countDaysInState, type ProgramDay } from '@/domain/progress';
import type { Program } from '@/domain/records/program';
import { joinMetadata } from '@/domain/text';
import { useToday } from '@/stores/clock';
import { useProgram } from '@/stores/program';
import { useProgramDays } from '@/stores/progress';

import { StageCard } from './StageCard';

function describeProgress(
  program: Program | undefined,
  days: readonly ProgramDay[],
  today: LocalDate,
): string {
  if (!program || program.state === 'abandoned') return 'Not started';
  if (program.state === 'not_started') {
    return `Starts on ${formatRecordDate(program.startDate, today)}`;
  }
  const missedCount = countDaysInState(days, 'missed');
  return joinMetadata(
    program.state === 'paused' && 'Paused',
    `${countDaysInState(days, 'done')} done`,
    missedCount > 0 && `${missedCount} to catch up`,
  );
}

export function ProgramScreen(): ReactElement {
  const { navigate } = useStackNavigation();
  const openPaidScreen = useOpenPaidScreen();
  const program = useProgram();
  const days = useProgramDays();
  const today = useToday();
  return (
    <Page>
      <Heading metadata={describeProgress(program, days, today)} title="Program" />
      <Spacer />
      <StageCard stage="inventory" days={days}>
        <Button isCompact label="Inventory" onPress={() => navigate('Inventory')} />
      </StageCard>
      <StageCard stage="quiet" days={days} />
      <StageCard stage="reintroduce" days={days}>
        {program && hasReachedStage(program, 'reintroduce', today) && (
          <Button
            isCompact
            label="Reintroduce"
            onPress={() => openPaidScreen('Reintroduce', { programId: program.id })}
          />
        )}
      </StageCard>
      <ReviewList />
    </Page>
  );
}
