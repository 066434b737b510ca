import { CamelCasePlugin, Kysely, type KyselyPlugin } from 'kysely';
import { PostgresJSDialect } from 'kysely-postgres-js';
import postgres, { type Sql } from 'postgres';
import type { Tables } from './tables.ts';

/** A connection pool, or a transaction on one. */
export type Database = Kysely<Tables>;

const DATE_OID = 1082;
const TIMESTAMPTZ_OID = 1184;
const RECONNECT_DELAY_SECONDS = 0.25;
const CONNECT_TIMEOUT_SECONDS = 3;
const DEFAULT_TIMEOUT_SECONDS = 3;

// With the default random_page_cost, which assumes a spinning disk, some lists are sorted and not read in order.
// With the default work_mem, the bitmap of a search becomes lossy.
export const PLANNER_SETTINGS = { jit: 'off', random_page_cost: 1.1, work_mem: '32MB' };

function toIsoTimestamp(timestamp: string | Date): string {
  return new Date(timestamp).toISOString();
}

/** `text` is in UTC, such as `2027-01-08 11:04:43.12+00`. Parsing it as a `Date` would take several times as long. */
function parseTimestamp(text: string): string {
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

/** Maps only a query's identifiers. `CamelCasePlugin` would also copy every row and JSON value of its result. */
function createSnakeCasePlugin(): KyselyPlugin {
  const plugin = new CamelCasePlugin();
  return {
    transformQuery: (query) => plugin.transformQuery(query),
    transformResult: ({ result }) => Promise.resolve(result),
  };
}

/** `timeoutSeconds` limits a statement, and the wait for a connection. 0 disables both limits. */
export function createConnectionPool(databaseUrl: string, { timeoutSeconds = DEFAULT_TIMEOUT_SECONDS } = {}): Sql {
  return postgres(databaseUrl, {
    connection: {
      statement_timeout: timeoutSeconds * 1000,
      TimeZone: 'UTC',
      DateStyle: 'ISO',
      ...PLANNER_SETTINGS,
    },
    connect_timeout: CONNECT_TIMEOUT_SECONDS,
    queue_timeout: timeoutSeconds,
    // statement_timeout needs a server that responds; these two end the wait for one that does not.
    query_timeout: timeoutSeconds,
    cancel_timeout: 0.25,
    backoff: () => RECONNECT_DELAY_SECONDS,
    onnotice: () => undefined,
    transform: { column: { from: postgres.toCamel } },
    // Dates and timestamps are read as the strings that the API returns.
    types: {
      date: { to: DATE_OID, from: [DATE_OID], serialize: String, parse: String },
      timestamp: { to: TIMESTAMPTZ_OID, from: [TIMESTAMPTZ_OID], serialize: toIsoTimestamp, parse: parseTimestamp },
    },
  });
}

export function createDatabase(pool: Sql): Database {
  return new Kysely<Tables>({ dialect: new PostgresJSDialect({ postgres: pool }), plugins: [createSnakeCasePlugin()] });
}
