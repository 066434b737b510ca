import type { CloseOptions } from '@fach/domain/offers/offer-schemas';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { handleClosedOffer } from '../applications/handle-closed-offer.ts';
import { requireOwnOffer } from './offer-queries.ts';

/** Closing a closed offer changes nothing. The caller has checked who may close the offer. */
export async function closeOfferInTransaction(
  transaction: Database,
  now: Date,
  offerId: string,
  { rejectWaiting }: CloseOptions = { rejectWaiting: false },
): Promise<void> {
  const closedOffer = await transaction
    .updateTable('offers')
    .set({ status: 'closed', closedAt: now, updatedAt: now })
    .where('id', '=', offerId)
    .where('status', '=', 'open')
    .returning('companyId')
    .executeTakeFirst();
  if (closedOffer) {
    await handleClosedOffer(transaction, now, { offerId, companyId: closedOffer.companyId, rejectWaiting });
  }
}

export async function closeOffer(
  { database, clock }: Dependencies,
  companyId: string,
  offerId: string,
  options?: CloseOptions,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await requireOwnOffer(transaction, companyId, offerId);
    await closeOfferInTransaction(transaction, clock.getNow(), offerId, options);
  });
}
