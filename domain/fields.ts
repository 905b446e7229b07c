import * as v from 'valibot';

import { isLocalDate } from './dates';
import { countCodePoints, formatNumber } from './text';

/** Maximum lengths, in code points. */
export const LENGTH_LIMITS = {
  valueName: 40,
  name: 60,
  moment: 60,
  meaning: 140,
  rule: 140,
  intention: 280,
  note: 280,
  reviewAnswer: 1000,
  journalText: 5000,
  /** Above the limit of the final record, so that an oversized paste is kept while it is edited. */
  draftText: 50_000,
} as const;

export const MAX_SESSION_MINUTES = 720;
export const MAX_RATING = 5;

/** Matches anything but whitespace and zero-width characters. */
const VISIBLE_CHARACTER = /[^\s\u200B-\u200F\u2060]/;

type TextSchema = v.GenericSchema<string>;

export function hasVisibleText(text: string): boolean {
  return VISIBLE_CHARACTER.test(text);
}

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Text that is stored exactly as typed. */
export function createTextSchema(lengthLimit: number): TextSchema {
  return v.pipe(
    v.string(),
    v.check(
      // The UTF-16 length is an upper bound of the code point count, and costs nothing to read.
      (text) => text.length <= lengthLimit || countCodePoints(text) <= lengthLimit,
      ({ input }) =>
        `Shorten this to ${formatNumber(lengthLimit)} characters. ` +
        `It has ${formatNumber(countCodePoints(input))}.`,
    ),
  );
}

/** Single-line text, with its whitespace collapsed. */
export function createLineSchema(lengthLimit: number): TextSchema {
  return v.pipe(v.string(), v.transform(collapseWhitespace), createTextSchema(lengthLimit));
}

export function createNameSchema(lengthLimit: number): TextSchema {
  return v.pipe(createLineSchema(lengthLimit), v.check(hasVisibleText, 'Type a name first.'));
}

export function createIntegerSchema(
  minimum: number,
  maximum: number,
  message = `Use a whole number from ${minimum} to ${maximum}.`,
): v.GenericSchema<number> {
  return v.pipe(
    v.number(message),
    v.check((value) => Number.isInteger(value) && minimum <= value && value <= maximum, message),
  );
}

export function createRatingSchema(message?: string): v.GenericSchema<number> {
  return createIntegerSchema(1, MAX_RATING, message);
}

export function createIdSchema(message?: string): TextSchema {
  return v.pipe(v.string(message), v.regex(/^[\w:-]{1,100}$/, message));
}

export const IdSchema = createIdSchema();
export const DateSchema = v.pipe(v.string(), v.check(isLocalDate, 'Choose a real date.'));
export const TimeSchema = v.pipe(v.string(), v.isoTime());
export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const NoteSchema = createLineSchema(LENGTH_LIMITS.note);
export const MinutesSchema = createIntegerSchema(
  1,
  MAX_SESSION_MINUTES,
  `Minutes must be a whole number from 1 to ${MAX_SESSION_MINUTES}.`,
);

/**
 * Reads the digits that phone keypads produce: ASCII, full-width, Arabic-Indic and Persian.
 * Any other text gives NaN, which `MinutesSchema` rejects.
 */
export function parseMinutes(text: string): number {
  const digits = text
    .normalize('NFKC')
    .trim()
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16));
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
