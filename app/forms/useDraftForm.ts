import { useRef, useState } from 'react';

import { ValidationError } from '@/domain/validation';

import { type Form, useForm } from './useForm';

export interface DraftForm<Draft> extends Form<Draft> {
  /** Like `setField`, but without a render. It is for text that an uncontrolled field shows. */
  setText: Form<Draft>['setField'];
  /** Unlike `values`, the result includes the changes made by `setText`. */
  getDraft(): Draft;
  draftError: string | undefined;
}

function describeDraftError(error: unknown): string {
  return error instanceof ValidationError
    ? 'This is too long to keep as a draft. Shorten it before you leave.'
    : 'Your draft could not be kept. Check that your phone has free space.';
}

/** Saves every change at once, because a killed app gets no chance to flush a debounced one. */
export function useDraftForm<Draft extends object>(
  openDraft: () => Draft,
  saveDraft: (draft: Draft) => Promise<void>,
): DraftForm<Draft> {
  const [initialDraft] = useState(openDraft);
  const draftRef = useRef(initialDraft);
  const [draftError, setDraftError] = useState<string>();

  function updateDraft(name: string, value: unknown): void {
    draftRef.current = { ...draftRef.current, [name]: value };
    saveDraft(draftRef.current).then(
      () => setDraftError(undefined),
      (error: unknown) => setDraftError(describeDraftError(error)),
    );
  }

  const form = useForm(() => initialDraft, updateDraft);
  return {
    ...form,
    draftError,
    getDraft: () => draftRef.current,
    setText(name, value) {
      updateDraft(name, value);
      form.clearFieldError(name);
    },
  };
}
