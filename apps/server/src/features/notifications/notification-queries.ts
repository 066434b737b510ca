import type { User } from '@fach/domain/accounts/account-schemas';
import type { Notification, NotificationQuery, UnreadCount } from '@fach/domain/notifications/notification-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { fetchPage } from '../../http/pagination.ts';
import { isBlocked } from '../blocks/is-blocked.ts';
import { canViewOffer } from '../offers/can-view-offer.ts';
import { formatNotification, type NotificationDetails } from './format-notification.ts';

function selectDataId(key: 'applicationId' | 'invitationId' | 'offerId' | 'documentId'): RawBuilder<string> {
  return sql`(notifications.data ->> ${sql.lit(key)})::uuid`;
}

/** Selects notifications with the names and titles that still exist and that the recipient may still see. */
export function selectNotifications(
  database: Database,
): SelectQueryBuilder<Tables, 'notifications', NotificationDetails> {
  const recipientId = sql.ref<string>('notifications.userId');
  const offerId = sql<string>`coalesce(applications.offer_id, ${selectDataId('offerId')})`;
  // As joins, these two smaller tables can be hashed, which loses the index order and sorts the whole inbox.
  const documentTitle = database.selectFrom('documents').select('title').where('id', '=', selectDataId('documentId'));
  const invitedCandidateId = database
    .selectFrom('invitations')
    .select('candidateId')
    .where('id', '=', selectDataId('invitationId'));
  const candidateId = sql<string>`coalesce(applications.tradesperson_id, ${invitedCandidateId})`;

  return database
    .selectFrom('notifications')
    .leftJoin('applications', (join) => join.on('applications.id', '=', selectDataId('applicationId')))
    .leftJoin('offers', (join) => join.on('offers.id', '=', offerId).on(canViewOffer(recipientId)))
    .leftJoin('companyProfiles', 'companyProfiles.userId', 'offers.companyId')
    .leftJoin('tradespersonProfiles', (join) =>
      join.on('tradespersonProfiles.userId', '=', candidateId).on(isBlocked(recipientId, candidateId), 'is', false),
    )
    .select([
      'notifications.id',
      'notifications.type',
      'notifications.data',
      'notifications.readAt',
      'notifications.createdAt',
      'notifications.applicationStatus',
      'notifications.validUntil',
      'offers.title as offerTitle',
      'offers.city as offerCity',
      'offers.status as offerStatus',
      documentTitle.as('documentTitle'),
      sql<string | null>`
        case when offers.company_id = ${recipientId} then tradesperson_profiles.display_name else company_profiles.name end
      `.as('otherPartyName'),
    ]);
}

export async function listNotifications(
  database: Database,
  user: Pick<User, 'id' | 'locale'>,
  { cursor, locale = user.locale }: NotificationQuery,
): Promise<Page<Notification>> {
  const page = await fetchPage(selectNotifications(database).where('notifications.userId', '=', user.id), {
    cursor,
    sortColumns: ['notifications.createdAt', 'notifications.id'],
    getSortKey: (notification) => [notification.createdAt, notification.id],
  });
  return { ...page, items: page.items.map((item) => ({ ...item, ...formatNotification(item, locale) })) };
}

export function countUnreadNotifications(database: Database, userId: string): Promise<UnreadCount> {
  return database
    .selectFrom('notifications')
    .select(sql<number>`count(*)::integer`.as('unreadCount'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
}
