import type { ReactElement } from 'react';

import { useStackNavigation } from '@/app/navigation/routes';
import { useTask } from '@/app/program/useTask';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Tag';
import type { ProgramDay } from '@/domain/progress';
import type { Program } from '@/domain/records/program';
import { joinMetadata } from '@/domain/text';

interface TaskCardProps {
  program: Program;
  day: ProgramDay;
}

export function TaskCard({ program, day: { dayNumber, state } }: TaskCardProps): ReactElement {
  const { navigate } = useStackNavigation();
  const { task, lead } = useTask(program.id, dayNumber);
  const isDone = state === 'done';
  return (
    <Card
      label={joinMetadata('Today’s task', isDone && 'done')}
      accessory={!!lead.valueName && <Tag label={lead.valueName} />}
      title={task.title}
    >
      {!isDone && <Text>{lead.text}</Text>}
      <Button
        variant={isDone ? 'outlined' : 'filled'}
        icon={isDone ? 'check' : undefined}
        label={`Open day ${dayNumber}`}
        onPress={() => navigate('DayDetail', { programId: program.id, dayNumber })}
      />
    </Card>
  );
}
