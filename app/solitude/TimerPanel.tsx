import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/app/forms/ActionButton';
import { Notice } from '@/components/common/Notice';
import { Caption, Text } from '@/components/common/Text';
import { INSET } from '@/constants/layout';
import { formatElapsedTime } from '@/domain/dates';
import { createTimerSession, getElapsedMs, hasTimerStopped } from '@/domain/solitude';
import { formatDuration } from '@/domain/text';
import { useRecords } from '@/stores/records';
import { startTimer, stopTimer, type TimerResult } from '@/stores/solitude';

import { StoppedTimerCard } from './StoppedTimerCard';
import { useTimerClock } from './useTimerClock';

export function TimerPanel(): ReactElement {
  const [timer] = useRecords('timer');
  const now = useTimerClock(timer);
  const [result, setResult] = useState<TimerResult>();

  async function toggleTimer(): Promise<void> {
    setResult(undefined);
    if (timer) setResult(await stopTimer());
    else await startTimer();
  }

  if (timer && hasTimerStopped(timer, now)) {
    return <StoppedTimerCard session={createTimerSession(timer, now)} />;
  }
  return (
    <>
      <View style={styles.display}>
        <Text role="timer" isCentered maxFontSizeMultiplier={1.2} style={styles.time}>
          {formatElapsedTime(timer ? getElapsedMs(timer, now) : 0)}
        </Text>
        <Caption isCentered>
          {timer
            ? 'Put the phone away. The timer keeps counting.'
            : 'It counts even with the app closed.'}
        </Caption>
      </View>
      {result?.status === 'saved' && (
        <Notice kind="success" message={`Saved ${formatDuration(result.minutes)} of solitude.`} />
      )}
      {result?.status === 'too_short' && (
        <Notice kind="info" message="That was under a minute, so nothing was saved." />
      )}
      <ActionButton
        variant="filled"
        label={timer ? 'Stop' : 'Start'}
        icon={timer ? 'square' : 'play'}
        action={toggleTimer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, justifyContent: 'center', paddingVertical: INSET },
  time: { fontSize: 56, lineHeight: 68, fontVariant: ['tabular-nums'] },
});
