import {
  type ApplicationStatus,
  getPreviousStatuses,
  type RejectionReason,
} from '@fach/domain/applications/application-status';
import { type Expression, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { canContact, isApplicationParty, selectOtherPartyId } from './application-access.ts';

export interface StatusChange {
  user: Viewer;
  toStatus: ApplicationStatus;
  rejectionReason?: RejectionReason | null;
}

/**
 * Applies `change` to each application of `change.user` that satisfies `condition` and whose status allows it,
 * with an event and a notification for the other party. Returns the ids of the changed applications.
 */
export async function updateApplicationStatuses(
  transaction: Database,
  now: Date,
  { user, toStatus, rejectionReason }: StatusChange,
  condition: Expression<boolean> = sql.lit(true),
): Promise<string[]> {
  const fromStatuses = user.role ? getPreviousStatuses(toStatus, user.role) : [];
  const otherPartyId = selectOtherPartyId(user);
  const respondedAt = user.role === 'company' ? sql<string>`coalesce(responded_at, ${now})` : undefined;

  const applications = await transaction
    // The row locks serialize concurrent changes, so each one sees the committed status. Their order prevents deadlocks.
    .with('locked', (query) =>
      query
        .selectFrom('applications')
        .select(['id', 'status'])
        .where(isApplicationParty(user))
        .where(condition)
        .where(sql<boolean>`status = any(${fromStatuses})`)
        .orderBy('id')
        .forNoKeyUpdate(),
    )
    .with('events', (query) =>
      query
        .insertInto('applicationEvents')
        .columns(['applicationId', 'fromStatus', 'toStatus', 'createdAt'])
        .expression(sql`select id, status, ${toStatus}, ${now} from locked`),
    )
    .updateTable('applications')
    .from('locked')
    .set({ status: toStatus, rejectionReason, respondedAt, updatedAt: now })
    .whereRef('applications.id', '=', 'locked.id')
    .returning(['applications.id', otherPartyId.as('recipientId'), canContact(user.id, otherPartyId).as('canNotify')])
    .execute();

  await createNotifications(
    transaction,
    now,
    applications
      .filter((application) => application.canNotify)
      .map(({ id, recipientId }) => ({ userId: recipientId, data: { type: 'application_status', applicationId: id } })),
  );
  return applications.map((application) => application.id);
}
