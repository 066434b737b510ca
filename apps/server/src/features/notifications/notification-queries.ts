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
  const candidateId = sql<string>`coalesce(applications.tradesperson_id, invitations.candidate_id)`;

  return database
    .selectFrom('notifications')
    .leftJoin('applications', (join) => join.on('applications.id', '=', selectDataId('applicationId')))
    .leftJoin('invitations', (join) => join.on('invitations.id', '=', selectDataId('invitationId')))
    .leftJoin('documents', (join) => join.on('documents.id', '=', selectDataId('documentId')))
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
      'documents.title as documentTitle',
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
