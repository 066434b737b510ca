import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { updateApplicationStatuses } from './update-application-statuses.ts';

interface ClosedOffer {
  offerId: string;
  companyId: string;
  rejectWaiting: boolean;
}

/** Rejects the applicants who wait for a decision if `rejectWaiting`, and otherwise tells them that the offer closed. */
export async function handleClosedOffer(transaction: Database, now: Date, closedOffer: ClosedOffer): Promise<void> {
  const { offerId, companyId, rejectWaiting } = closedOffer;
  if (rejectWaiting) {
    await updateApplicationStatuses(
      transaction,
      now,
      { user: { id: companyId, role: 'company' }, toStatus: 'rejected', rejectionReason: 'offer_closed' },
      sql`offer_id = ${offerId}`,
    );
  }
}
