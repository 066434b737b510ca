import type { Role } from '@fach/domain/accounts/account-schemas';
import type { Locale } from '@fach/domain/locales/locales';
import type { Database } from '../../database/database.ts';
import type { QueryContext } from '../../dependencies.ts';

export interface SessionUser {
  id: string;
  sessionId: string;
  role: Role | null;
  locale: Locale;
  suspendedAt: string | null;
}

export function findSessionUser(
  { database, clock }: QueryContext,
  sessionId: string,
): Promise<SessionUser | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'sessions.id as sessionId', 'users.role', 'users.locale', 'users.suspendedAt'])
    .where('sessions.id', '=', sessionId)
    .where('sessions.expiresAt', '>', clock.getNow().toISOString())
    .executeTakeFirst();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
