import { ValidationError } from '@/domain/validation';

/** Resolves to the field errors that `action` throws or rejects with, or to null if it succeeds. */
export async function catchFieldErrors(action) {
  try {
    await action();
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return error.fieldErrors;
    throw error;
  }
}
