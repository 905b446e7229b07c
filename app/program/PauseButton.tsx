import type { ReactElement } from 'react';

import { ActionButton } from '@/app/forms/ActionButton';
import { pauseProgram, resumeProgram, useProgram } from '@/stores/program';

/** Pauses an active program, and resumes a paused one. */
export function PauseButton({ variant }: { variant?: 'filled' }): ReactElement {
  return useProgram()?.state === 'paused' ? (
    <ActionButton variant={variant} label="Resume program" icon="play" action={resumeProgram} />
  ) : (
    <ActionButton variant={variant} label="Pause program" icon="pause" action={pauseProgram} />
  );
}
