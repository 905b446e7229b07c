import * as v from 'valibot';

import { IdSchema } from '../fields';

/** The raw `text` of a storage `key` that could not be parsed. */
export const QuarantinedTextSchema = v.object({ id: IdSchema, key: v.string(), text: v.string() });
export type QuarantinedText = v.InferOutput<typeof QuarantinedTextSchema>;
