import { z } from 'zod';

/** Returns a check that accepts an object with all of `keys` or none, and reports each missing one as `required`. */
export function requireTogether<Key extends string>(...keys: Key[]): z.core.$ZodCheck<Partial<Record<Key, unknown>>> {
  return z.superRefine((values, context) => {
    const missingKeys = keys.filter((key) => values[key] === undefined);
    if (missingKeys.length === keys.length) {
      return;
    }
    for (const key of missingKeys) {
      context.addIssue({
        code: 'custom',
        path: [key],
        params: { code: 'required' },
        message: `${keys.join(' and ')} must be given together`,
      });
    }
  });
}
