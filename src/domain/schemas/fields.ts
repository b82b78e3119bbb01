import * as z from 'zod/mini';

import { parseWholeNumber, type NumberRange } from '../numbers';
import { MINUTES_PER_DAY } from '../time';

export function createIntegerSchema({ min, max }: NumberRange) {
  return z.int().check(z.gte(min), z.lte(max));
}

/** Validates the text of a number field and outputs its value. */
export function createNumberFieldSchema(range: NumberRange) {
  return z.pipe(z.pipe(z.string(), z.transform(parseWholeNumber)), createIntegerSchema(range));
}

/** Validates a name or title: trimmed, not blank, and at most `maxLength` characters. */
export function createTitleSchema(maxLength: number) {
  return z.string().check(z.trim(), z.minLength(1), z.maxLength(maxLength));
}

export const idSchema = z.string().check(z.minLength(1), z.maxLength(64));
export const countSchema = z.int().check(z.gte(0));
/** Milliseconds since the Unix epoch, up to the end of the year 9999. */
export const timestampSchema = createIntegerSchema({ min: 0, max: 253_402_300_799_999 });
export const dateKeySchema = z.iso.date();
export const minuteOfDaySchema = createIntegerSchema({ min: 0, max: MINUTES_PER_DAY - 1 });
export const hexColorSchema = z.string().check(z.regex(/^#[0-9A-F]{6}$/i));

export const ENERGY_LEVELS = ['low', 'medium', 'high'] as const;
export const energySchema = z.enum(ENERGY_LEVELS);
export type Energy = z.infer<typeof energySchema>;
