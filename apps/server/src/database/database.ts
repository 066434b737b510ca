import { CamelCasePlugin, Kysely } from 'kysely';
import postgres from 'postgres';
import { type ConnectionQueue, createDialect } from './create-dialect.ts';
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

interface DatabaseOptions {
  /** Limits a statement, and the wait for a connection. 0 disables both limits. */
  timeoutSeconds?: number;
  connectionQueue?: ConnectionQueue;
}

function toIsoTimestamp(timestamp: string | Date): string {
  return new Date(timestamp).toISOString();
}

export function createDatabase(databaseUrl: string, options: DatabaseOptions = {}): Database {
  const { timeoutSeconds = DEFAULT_TIMEOUT_SECONDS, connectionQueue = { length: 0 } } = options;
  const pool = postgres(databaseUrl, {
    connection: { statement_timeout: timeoutSeconds * 1000, TimeZone: 'UTC', ...PLANNER_SETTINGS },
    connect_timeout: CONNECT_TIMEOUT_SECONDS,
    queue_timeout: timeoutSeconds,
    // statement_timeout needs a server that responds; these two end the wait for one that does not.
    query_timeout: timeoutSeconds,
    cancel_timeout: 0.25,
    backoff: () => RECONNECT_DELAY_SECONDS,
    onnotice: () => undefined,
    // Dates and timestamps are read as the strings that the API returns.
    types: {
      date: { to: DATE_OID, from: [DATE_OID], serialize: String, parse: String },
      timestamp: { to: TIMESTAMPTZ_OID, from: [TIMESTAMPTZ_OID], serialize: toIsoTimestamp, parse: toIsoTimestamp },
    },
  });
  return new Kysely<Tables>({ dialect: createDialect(pool, connectionQueue), plugins: [new CamelCasePlugin()] });
}
