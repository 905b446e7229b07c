import * as v from 'valibot';

/** Messages for the participant, keyed by the dot path of the field that each belongs to. */
export type FieldErrors = Partial<Record<string, string>>;

export class ValidationError extends Error {
  constructor(readonly fieldErrors: FieldErrors) {
    super(`Invalid fields: ${Object.keys(fieldErrors).join(', ')}`);
  }
}

/** Returns the normalized `input`, or throws a `ValidationError` with one message per field. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: Record<keyof v.InferInput<Schema>, unknown>,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  if (result.success) return result.output;

  const fieldErrors: FieldErrors = {};
  for (const issue of result.issues) fieldErrors[v.getDotPath(issue) ?? ''] ??= issue.message;
  throw new ValidationError(fieldErrors);
}

export function throwIfInvalid(fieldErrors: FieldErrors): void {
  if (Object.keys(fieldErrors).length > 0) throw new ValidationError(fieldErrors);
}
