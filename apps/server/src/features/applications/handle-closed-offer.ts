import { applicationStatusSchema, isPendingStatus } from '@fach/domain/applications/application-status';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { canContact } from './application-access.ts';
import { updateApplicationStatuses } from './update-application-statuses.ts';

interface ClosedOffer {
  offerId: string;
  companyId: string;
  rejectWaiting: boolean;
}

/**
 * Rejects the applicants who wait for a decision if `rejectWaiting`, and otherwise tells them that the offer closed.
 * Returns the ids of the rejected applications.
 */
export async function handleClosedOffer(transaction: Database, now: Date, closedOffer: ClosedOffer): Promise<string[]> {
  const { offerId, companyId, rejectWaiting } = closedOffer;
  if (rejectWaiting) {
    return updateApplicationStatuses(
      transaction,
      now,
      { user: { id: companyId, role: 'company' }, toStatus: 'rejected', rejectionReason: 'offer_closed' },
      sql`offer_id = ${offerId}`,
    );
  }

  const applications = await transaction
    .selectFrom('applications')
    .select(['id', 'tradespersonId'])
    .where('offerId', '=', offerId)
    .where('status', 'in', applicationStatusSchema.options.filter(isPendingStatus))
    .where(canContact(companyId, sql.ref('applications.tradespersonId')))
    .execute();
  await createNotifications(
    transaction,
    now,
    applications.map(({ id, tradespersonId }) => ({
      userId: tradespersonId,
      data: { type: 'offer_closed', applicationId: id },
    })),
  );
  return [];
}
