import type { CloseOptions } from '@fach/domain/offers/offer-schemas';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { requireOwnOffer } from './offer-queries.ts';

/** Closing a closed offer changes nothing. The caller has checked who may close the offer. */
export async function closeOfferInTransaction(
  transaction: Database,
  now: Date,
  offerId: string,
  _options: CloseOptions = { rejectWaiting: false },
): Promise<void> {
  await transaction
    .updateTable('offers')
    .set({ status: 'closed', closedAt: now, updatedAt: now })
    .where('id', '=', offerId)
    .where('status', '=', 'open')
    .execute();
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
