import type { z } from 'zod';

/** Parses `process.env`, where an empty variable counts as unset. Exits with one line per invalid variable. */
export function readEnvironment<Environment>(schema: z.ZodType<Environment>): Environment {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    for (const issue of result.error.issues) {
      console.error(`Environment variable ${String(issue.path[0])}: ${issue.message}`);
    }
    process.exit(1);
  }
  return result.data;
}
