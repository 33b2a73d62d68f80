import { z } from 'zod';

/** A UTC instant as `Date.prototype.toISOString` writes it, so that instants sort as strings. */
export const instantSchema = z.iso.datetime({ precision: 3 });

export const emptyResponseSchema = z.object({});

/** With the `u` flag, the surrogate range matches only a surrogate that has no partner. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

/** Text of at most `maxLength` UTF-16 units that PostgreSQL can store. Use it for every request string. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(
      (text) => !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text),
      'Text must not contain a NUL character or a lone surrogate',
    );
}
