import { useRef, useState } from 'react';

import { type FieldErrors, ValidationError } from '@/domain/validation';

const DEFAULT_FAILURE_MESSAGE =
  'That could not be saved. Check that your phone has free space, then try again.';

export interface Action {
  isRunning: boolean;
  fieldErrors: FieldErrors;
  /** Set when the last task rejected with anything but a `ValidationError`. */
  failure: string | undefined;
  /** Ignored while a task with the same `key` is running, so a double tap runs once. */
  runTask(task: () => Promise<unknown>, key?: string): void;
  /** Clears the error of `field` and of any path below it. */
  clearFieldError(field: string): void;
}

/** Runs async tasks for a screen, and turns their rejections into messages. */
export function useAction(failureMessage = DEFAULT_FAILURE_MESSAGE): Action {
  const runningKeysRef = useRef(new Set<string>());
  const [isRunning, setIsRunning] = useState(false);
  const [fieldErrors, setFieldErrors] = useState<FieldErrors>({});
  const [failure, setFailure] = useState<string>();

  async function runTask(task: () => Promise<unknown>, key = ''): Promise<void> {
    const runningKeys = runningKeysRef.current;
    if (runningKeys.has(key)) return;
    runningKeys.add(key);
    setIsRunning(true);
    setFieldErrors({});
    setFailure(undefined);
    try {
      await task();
    } catch (error) {
      if (error instanceof ValidationError) setFieldErrors(error.fieldErrors);
      else setFailure(failureMessage);
    } finally {
      runningKeys.delete(key);
      setIsRunning(runningKeys.size > 0);
    }
  }

  function clearFieldError(field: string): void {
    const errors = Object.entries(fieldErrors);
    const otherErrors = errors.filter(([path]) => path.split('.')[0] !== field);
    if (otherErrors.length < errors.length) setFieldErrors(Object.fromEntries(otherErrors));
  }

  return { isRunning, fieldErrors, failure, runTask, clearFieldError };
}
