import { z } from 'zod';

// A query string holds only text. These wrappers let the schema of a JSON value read it.

const DECIMAL_PATTERN = /^-?\d+(\.\d+)?$/;

function acceptText<Value>(schema: z.ZodType<Value>, parseText: (text: string) => unknown): z.ZodType<Value> {
  return z.preprocess((value) => (typeof value === 'string' ? parseText(value) : value), schema);
}

export function acceptNumericText(schema: z.ZodType<number>): z.ZodType<number> {
  return acceptText(schema, (text) => (DECIMAL_PATTERN.test(text) ? Number(text) : text));
}

export function acceptBooleanText(schema: z.ZodType<boolean>): z.ZodType<boolean> {
  return acceptText(schema, (text) => (text === 'true' || text === 'false' ? text === 'true' : text));
}

/** A repeatable parameter that occurs once is parsed as a string. */
export function acceptSingleValue<Item>(schema: z.ZodType<Item[]>): z.ZodType<Item[]> {
  return acceptText(schema, (text) => [text]);
}
