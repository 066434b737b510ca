import type { CloseOptions } from '@fach/domain/offers/offer-schemas';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { handleClosedOffer } from '../applications/handle-closed-offer.ts';
import { trackStatusChanges } from '../applications/track-status-changes.ts';
import { requireOwnOffer } from './offer-queries.ts';

/**
 * `rejectWaiting` also applies to a closed offer, which may have expired a moment ago.
 * The caller has checked who may close the offer.
 * Returns the ids of the applications that `rejectWaiting` has rejected.
 */
export async function closeOfferInTransaction(
  transaction: Database,
  now: Date,
  offerId: string,
  { rejectWaiting }: CloseOptions = { rejectWaiting: false },
): Promise<string[]> {
  const { companyId, status } = await transaction
    .selectFrom('offers')
    .select(['companyId', 'status'])
    .where('id', '=', offerId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('offer', offerId));
  if (status === 'open') {
    await transaction
      .updateTable('offers')
      .set({ status: 'closed', closedAt: now, updatedAt: now })
      .where('id', '=', offerId)
      .execute();
    await transaction.deleteFrom('offerListings').where('id', '=', offerId).execute();
  }
  return status === 'open' || rejectWaiting
    ? handleClosedOffer(transaction, now, { offerId, companyId, rejectWaiting })
    : [];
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
