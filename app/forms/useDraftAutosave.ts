import { useEffect, useState } from 'react';

import { ValidationError } from '@/domain/validation';

const ERROR_MESSAGES = {
  saved: undefined,
  too_long: 'This is too long to keep as a draft. Shorten it before you leave.',
  failed: 'Your draft could not be kept. Check that your phone has free space.',
};

export interface DraftStatus {
  error: string | undefined;
}

/** Saves every change at once, because a killed app gets no chance to flush a debounced one. */
export function useDraftAutosave<Draft>(
  draft: Draft,
  saveDraft: (draft: Draft) => Promise<void>,
): DraftStatus {
  const [initialDraft] = useState(draft);
  const [result, setResult] = useState<keyof typeof ERROR_MESSAGES>();

  useEffect(() => {
    if (draft === initialDraft) return;
    saveDraft(draft).then(
      () => setResult('saved'),
      (error: unknown) => setResult(error instanceof ValidationError ? 'too_long' : 'failed'),
    );
  }, [draft, initialDraft, saveDraft]);

  return { error: result && ERROR_MESSAGES[result] };
}
