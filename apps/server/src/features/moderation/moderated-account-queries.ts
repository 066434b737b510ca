import type { Locale } from '@fach/domain/locales/locales';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { type NotNull, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { fetchPage } from '../../http/pagination.ts';

export interface ModeratedAccount {
  id: string;
  name: string | null;
  /** `null` once the account is deleted. */
  email: string | null;
  locale: Locale;
  createdAt: string;
  suspendedAt: string | null;
}

const ACCOUNT_NAME = sql<string | null>`coalesce(
  (select name from company_profiles where user_id = users.id),
  (select display_name from tradesperson_profiles where user_id = users.id)
)`;

function selectAccounts(database: Database): SelectQueryBuilder<Tables, 'users', ModeratedAccount> {
  return database
    .selectFrom('users')
    .select(['id', ACCOUNT_NAME.as('name'), 'email', 'locale', 'createdAt', 'suspendedAt']);
}

export function getModeratedAccount(database: Database, userId: string): Promise<ModeratedAccount> {
  return selectAccounts(database)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('user', userId));
}

/** Locks the account until `transaction` ends. A deleted account is not found. */
export function lockModeratedAccount(transaction: Database, userId: string): Promise<ModeratedAccount> {
  return selectAccounts(transaction)
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('user', userId));
}

export function findModeratedAccountByEmail(database: Database, email: string): Promise<ModeratedAccount | undefined> {
  return selectAccounts(database).where('email', '=', email).executeTakeFirst();
}

export function listSuspendedAccounts(database: Database, cursor: string | undefined): Promise<Page<ModeratedAccount>> {
  const query = selectAccounts(database).where('suspendedAt', 'is not', null).$narrowType<{ suspendedAt: NotNull }>();
  return fetchPage(query, {
    cursor,
    sortColumns: ['suspendedAt', 'id'],
    getSortKey: (account) => [account.suspendedAt, account.id],
  });
}
