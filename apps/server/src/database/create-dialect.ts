import type { Dialect, Driver } from 'kysely';
import { PostgresJSDialect, PostgresJSDriver } from 'kysely-postgres-js';
import type { Sql } from 'postgres';

/** The queries and transactions that are waiting for a connection of the pool. */
export interface ConnectionQueue {
  length: number;
}

/** Kysely's dialect for `pool`. It keeps `connectionQueue.length` current, which postgres.js does not expose. */
export function createDialect(pool: Sql, connectionQueue: ConnectionQueue): Dialect {
  class CountingDriver extends PostgresJSDriver {
    override acquireConnection(): ReturnType<PostgresJSDriver['acquireConnection']> {
      connectionQueue.length++;
      return super.acquireConnection().finally(() => connectionQueue.length--);
    }
  }

  class CountingDialect extends PostgresJSDialect {
    override createDriver(): Driver {
      return new CountingDriver({ postgres: pool });
    }
  }
  return new CountingDialect({ postgres: pool });
}
