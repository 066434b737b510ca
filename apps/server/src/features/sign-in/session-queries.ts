import type { Role } from '@fach/domain/accounts/account-schemas';
import type { Locale } from '@fach/domain/locales/locales';
import type { Credentials } from '@fach/domain/qualifications/requirement-match';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { prepareQuery } from '../../database/prepare-query.ts';
import type { QueryContext } from '../../dependencies.ts';
import { selectCredentials } from '../qualifications/qualification-queries.ts';

export interface SessionUser {
  id: string;
  sessionId: string;
  role: Role | null;
  locale: Locale;
  suspendedAt: string | null;
  /** Read with the session, which saves every offer list a round trip. `null` unless the user is a tradesperson. */
  credentials: Credentials | null;
}

const fetchSessionUsers = prepareQuery(({ database }, { sessionId, now }: { sessionId: string; now: string }) =>
  database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'sessions.id as sessionId', 'users.role', 'users.locale', 'users.suspendedAt'])
    .select(selectCredentials(sql.ref('users.id')).as('credentials'))
    .where('sessions.id', '=', sessionId)
    .where('sessions.expiresAt', '>', now),
);

export async function findSessionUser(context: QueryContext, sessionId: string): Promise<SessionUser | undefined> {
  const [user] = await fetchSessionUsers(context, { sessionId, now: context.clock.getNow().toISOString() });
  return user;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
