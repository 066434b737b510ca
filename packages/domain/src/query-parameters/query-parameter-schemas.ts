import { z } from 'zod';

// A query string holds only text. These wrappers let one schema read it as well as JSON.

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

export function acceptNumericText(schema: z.ZodType<number>): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && DECIMAL_PATTERN.test(value) ? Number(value) : value),
    schema,
  );
}

export function acceptBooleanText(schema: z.ZodType<boolean>): z.ZodType<boolean> {
  return z.preprocess((value) => (value === 'true' || value === 'false' ? value === 'true' : value), schema);
}

/** A repeatable parameter that occurs once is parsed as a string. */
export function acceptSingleValue<Item>(schema: z.ZodType<Item[]>): z.ZodType<Item[]> {
  return z.preprocess((value) => (typeof value === 'string' ? [value] : value), schema);
}
