import type { Compilable, CompiledQuery } from 'kysely';
import type { SqlContext } from '../dependencies.ts';

/**
 * For busy or large queries, where building the SQL costs as much as running it.
 * `buildQuery` runs once for each combination of undefined parameters and values of `literalNames`, and may branch on
 * those. It receives any other parameter as a placeholder, which it may only bind.
 */
export function prepareQuery<Parameters extends object, Row>(
  buildQuery: (context: SqlContext, parameters: Parameters) => Compilable<Row>,
  { literalNames = [] }: { literalNames?: string[] } = {},
): (context: SqlContext, parameters: Parameters) => Promise<Row[]> {
  const compiledQueries = new Map<string, CompiledQuery<Row>>();

  function isBound(name: string, value: unknown): boolean {
    return value !== undefined && !literalNames.includes(name);
  }

  return async (context, parameters) => {
    const entries: [string, unknown][] = Object.entries(parameters);
    const variant = entries.map(([name, value]) => (isBound(name, value) ? name : `${name}=${String(value)}`));
    const cacheKey = [context.config.PUBLIC_URL, ...variant].join();
    let query = compiledQueries.get(cacheKey);
    if (!query) {
      const placeholders = entries.map(([name, value]) => [name, isBound(name, value) ? Symbol(name) : value]);
      query = buildQuery(context, Object.fromEntries(placeholders) as Parameters).compile();
      compiledQueries.set(cacheKey, query);
    }

    const values = query.parameters.map((value) =>
      typeof value === 'symbol' ? parameters[value.description as keyof Parameters] : value,
    );
    return (await context.database.executeQuery<Row>({ ...query, parameters: values })).rows;
  };
}
