import type { CloseOptions } from '@fach/domain/offers/offer-schemas';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { handleClosedOffer } from '../applications/handle-closed-offer.ts';
import { trackStatusChanges } from '../applications/track-status-changes.ts';
import { requireOwnOffer } from './offer-queries.ts';

/**
 * Closing a closed offer changes nothing. The caller has checked who may close the offer.
 * Returns the ids of the applications that `rejectWaiting` has rejected.
 */
export async function closeOfferInTransaction(
  transaction: Database,
  now: Date,
  offerId: string,
  { rejectWaiting }: CloseOptions = { rejectWaiting: false },
): Promise<string[]> {
  const closedOffer = await transaction
    .updateTable('offers')
    .set({ status: 'closed', closedAt: now, updatedAt: now })
    .where('id', '=', offerId)
    .where('status', '=', 'open')
    .returning('companyId')
    .executeTakeFirst();
  if (!closedOffer) {
    return [];
  }
  return handleClosedOffer(transaction, now, { offerId, companyId: closedOffer.companyId, rejectWaiting });
}

export async function closeOffer(
  dependencies: Dependencies,
  companyId: string,
  offerId: string,
  options?: CloseOptions,
): Promise<void> {
  const { database, clock } = dependencies;
  const rejectedIds = await database.transaction().execute(async (transaction) => {
    await requireOwnOffer(transaction, companyId, offerId);
    return closeOfferInTransaction(transaction, clock.getNow(), offerId, options);
  });
  await trackStatusChanges(dependencies, companyId, rejectedIds, 'rejected');
}
