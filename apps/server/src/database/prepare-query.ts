import type { Compilable, CompiledQuery } from 'kysely';
import type { QueryContext } from '../dependencies.ts';

/** PostgreSQL accepts no text with a NUL character, so no real parameter equals a placeholder. */
function toPlaceholder(name: string): string {
  return `\0${name}`;
}

/**
 * For the busiest queries, where building the SQL costs as much as running it. `buildQuery` runs once for each
 * combination of defined parameters and receives placeholders, so it may only bind a parameter or test its presence.
 * It must not read the clock, or any variable but PUBLIC_URL: the first value would be kept.
 */
export function prepareQuery<Parameters extends Record<string, string | undefined>, Row>(
  buildQuery: (context: QueryContext, parameters: Parameters) => Compilable<Row>,
): (context: QueryContext, parameters: Parameters) => Promise<Row[]> {
  const compiledQueries = new Map<string, CompiledQuery<Row>>();

  return async (context, parameters) => {
    const names = Object.keys(parameters).filter((name) => parameters[name] !== undefined);
    const cacheKey = [context.config.PUBLIC_URL, ...names].join();
    let query = compiledQueries.get(cacheKey);
    if (!query) {
      const placeholders = Object.fromEntries(names.map((name) => [name, toPlaceholder(name)]));
      query = buildQuery(context, placeholders as Parameters).compile();
      compiledQueries.set(cacheKey, query);
    }

    const values = new Map<unknown, unknown>(names.map((name) => [toPlaceholder(name), parameters[name]]));
    const boundParameters = query.parameters.map((parameter) => values.get(parameter) ?? parameter);
    return (await context.database.executeQuery<Row>({ ...query, parameters: boundParameters })).rows;
  };
}
