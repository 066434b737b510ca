import type { Locale } from '@fach/domain/locales/locales';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { fetchPage } from '../../http/pagination.ts';

export interface ModerationAction extends Selectable<Tables['moderationActions']> {
  /** `null` once the account is deleted. */
  userEmail: string | null;
  userLocale: Locale;
  offerTitle: string | null;
  /** Whether the offer or the account was reported before the action. */
  followsReport: boolean;
}

const FOLLOWS_REPORT = sql<boolean>`exists (
  select from reports
  where target_user_id = moderation_actions.user_id
    and (moderation_actions.offer_id is null or target_id = moderation_actions.offer_id)
    and reports.created_at <= moderation_actions.created_at
)`;

function selectActions(
  database: Database,
): SelectQueryBuilder<Tables, 'moderationActions' | 'users', ModerationAction> {
  return database
    .selectFrom('moderationActions')
    .innerJoin('users', 'users.id', 'moderationActions.userId')
    .selectAll('moderationActions')
    .select(['users.email as userEmail', 'users.locale as userLocale'])
    .select(sql<string | null>`(select title from offers where id = moderation_actions.offer_id)`.as('offerTitle'))
    .select(FOLLOWS_REPORT.as('followsReport'));
}

export function findAction(database: Database, actionId: string): Promise<ModerationAction | undefined> {
  return selectActions(database).where('moderationActions.id', '=', actionId).executeTakeFirst();
}

export function listActions(
  database: Database,
  { userId, cursor }: { userId?: string; cursor?: string },
): Promise<Page<ModerationAction>> {
  let query = selectActions(database);
  if (userId) {
    query = query.where('moderationActions.userId', '=', userId);
  }
  return fetchPage(query, {
    cursor,
    sortColumns: ['moderationActions.createdAt', 'moderationActions.id'],
    getSortKey: (action) => [action.createdAt, action.id],
  });
}
