import type { ReactElement } from 'react';

import { useAction } from '@/app/forms/useAction';
import type { ScreenProps } from '@/app/navigation/routes';
import { StackPage } from '@/app/navigation/StackPage';
import { useCloseScreen } from '@/app/navigation/useCloseScreen';
import { Button } from '@/components/common/Button';
import { Grid, Spacer } from '@/components/common/layout';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { STAGE_LABELS } from '@/content/labels';
import { joinMetadata } from '@/domain/text';
import { setTaskDone, useProgramDays } from '@/stores/progress';

import { ToolButton } from './ToolButton';
import { useTask } from './useTask';

export function DayDetailScreen({ route }: ScreenProps<'DayDetail'>): ReactElement {
  const { programId, dayNumber } = route.params;
  const { task, lead } = useTask(programId, dayNumber);
  const { runTask, failure } = useAction();
  const { isClosing, closeScreen } = useCloseScreen();
  // While the screen closes the button keeps its meaning, so a double tap cannot undo the first.
  const isDone = useProgramDays()[dayNumber - 1]?.state === 'done' && !isClosing;

  async function toggleDone(): Promise<void> {
    await setTaskDone(programId, task, !isDone);
    if (!isDone) closeScreen();
  }

  return (
    <StackPage
      metadata={joinMetadata(STAGE_LABELS[task.stage], `Day ${dayNumber}`, isDone && 'done')}
      title={task.title}
      error={failure}
      mainAction={
        <Button
          variant={isDone ? 'outlined' : 'filled'}
          label={isDone ? 'Mark not done' : 'Mark done'}
          onPress={() => runTask(toggleDone)}
        />
      }
    >
      <Text size="heading">{lead.text}</Text>
      {task.body.split('\n\n').map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      <Spacer />
      <Card label="On a hard day | two minutes">
        <Text>{task.shortVersion}</Text>
      </Card>
      <Grid columnCount={task.tools.length}>
        {task.tools.map((tool) => (
          <ToolButton key={tool} tool={tool} programId={programId} dayNumber={dayNumber} />
        ))}
      </Grid>
    </StackPage>
  );
}
