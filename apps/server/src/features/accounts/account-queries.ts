import type { User, UserUpdate } from '@fach/domain/accounts/account-schemas';
import type { NotNull } from 'kysely';
import type { Database } from '../../database/database.ts';
import { createNotFoundError } from '../../http/api-error.ts';

export function getUserById(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .leftJoin('tradespersonProfiles', 'tradespersonProfiles.userId', 'users.id')
    .select(['id', 'email', 'role', 'trades', 'locale', 'analyticsConsent', 'disclaimerAcceptedAt', 'users.createdAt'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirstOrThrow(() => createNotFoundError('user', userId));
}

export async function findUserIdByEmail(database: Database, email: string): Promise<string | undefined> {
  const user = await database.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  return user?.id;
}

export async function updateUser(database: Database, userId: string, update: UserUpdate): Promise<void> {
  if (Object.keys(update).length > 0) {
    await database.updateTable('users').set(update).where('id', '=', userId).execute();
  }
}
