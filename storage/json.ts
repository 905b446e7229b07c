import * as v from 'valibot';

import { FORMAT_VERSION } from './collections';

const NewerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) });

/** Undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function hasNewerVersion(json: unknown): boolean {
  return v.is(NewerVersionSchema, json);
}
