import type { Role } from '@fach/domain/accounts/account-schemas';
import type { Locale } from '@fach/domain/locales/locales';
import type { Credentials } from '@fach/domain/qualifications/requirement-match';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { prepareQuery } from '../../database/prepare-query.ts';
import type { QueryContext } from '../../dependencies.ts';
import { selectCredentials } from '../qualifications/qualification-queries.ts';

const MAX_BATCH_SIZE = 20;

export interface SessionUser {
  id: string;
  sessionId: string;
  role: Role | null;
  locale: Locale;
  suspendedAt: string | null;
  /** Read with the session, which saves every offer list a round trip. `null` unless the user is a tradesperson. */
  credentials: Credentials | null;
}

export interface SessionUserLoader {
  findSessionUser: (sessionId: string) => Promise<SessionUser | undefined>;
  /** The pool counts a whole batch as one query, so load shedding needs this count too. */
  countPendingLookups: () => number;
}

const fetchSessionUsers = prepareQuery(
  ({ database }, { sessionIds, now }: { sessionIds: readonly string[]; now: string }) =>
    database
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['users.id', 'sessions.id as sessionId', 'users.role', 'users.locale', 'users.suspendedAt'])
      .select(selectCredentials(sql.ref('users.id')).as('credentials'))
      // The subquery hides the array's length from the planner, so one cached plan serves every batch size.
      .where(sql<boolean>`sessions.id = any((select ${sessionIds}::uuid[])::uuid[])`)
      .where('sessions.expiresAt', '>', now),
);

/**
 * The requests that arrive in one iteration of the event loop share one query. Nothing is cached, and the query starts
 * after each of them has arrived, so it sees every earlier revocation.
 */
export function createSessionUserLoader(context: QueryContext): SessionUserLoader {
  let pendingLookupCount = 0;

  async function findSessionUsers(sessionIds: readonly string[]): Promise<(SessionUser | undefined)[]> {
    try {
      const users = await fetchSessionUsers(context, { sessionIds, now: context.clock.getNow().toISOString() });
      return sessionIds.map((sessionId) => users.find((user) => user.sessionId === sessionId));
    } finally {
      pendingLookupCount -= sessionIds.length;
    }
  }

  const loader = new DataLoader(findSessionUsers, {
    cache: false,
    batchScheduleFn: setImmediate,
    maxBatchSize: MAX_BATCH_SIZE,
  });
  return {
    findSessionUser(sessionId) {
      pendingLookupCount++;
      return loader.load(sessionId);
    },
    countPendingLookups: () => pendingLookupCount,
  };
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
