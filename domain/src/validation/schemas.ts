import { z } from 'zod';
import { isTimeZone } from '../dates/timeZone.ts';

export type NumberRange = { readonly min: number; readonly max: number };

export const MAX_NAME_LENGTH = 200;
export const MAX_ID_LENGTH = 200;

// With the `u` flag this range matches only unpaired surrogates.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;
const SUPPORTED_YEAR_PATTERN = /^(19|20|21)\d\d-/;
const YEAR_MESSAGE = 'year must be between 1900 and 2199';

/** Text that PostgreSQL can store, which excludes NUL and lone surrogates. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      text => !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text),
      'text must not contain NUL or a lone surrogate',
    );
}

export function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

/** A field that input may omit and that is `null` once parsed. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

export function formatIssues(error: z.ZodError): string {
  return error.issues
    .map(issue => `${issue.path.join('.') || 'value'}: ${issue.message}`)
    .join('; ');
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);
export const idSchema = z
  .string()
  .max(MAX_ID_LENGTH)
  .regex(/^[\w.:-]+$/);
export const localDateSchema = z.iso
  .date()
  .refine(date => SUPPORTED_YEAR_PATTERN.test(date), YEAR_MESSAGE);

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(instant => SUPPORTED_YEAR_PATTERN.test(instant), YEAR_MESSAGE)
  .overwrite(instant => new Date(instant).toISOString());

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, 'timeZone must be an IANA time zone name');
