import { getOfferExpiry } from '@fach/domain/offers/offer-expiry';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { lockOwnOffer } from './offer-queries.ts';

/** The new lifetime starts now, not at the old `expiresAt`, so a repeated request adds no time. */
export async function extendOffer(
  { database, clock }: Dependencies,
  companyId: string,
  offerId: string,
): Promise<void> {
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    const offer = await lockOwnOffer(transaction, companyId, offerId);
    if (offer.status === 'closed') {
      throw new ApiError('offer_closed', `offer ${offerId} is closed and cannot be extended`);
    }
    await transaction
      .updateTable('offers')
      .set({ expiresAt: getOfferExpiry(now), expiryRemindedAt: null, updatedAt: now })
      .where('id', '=', offerId)
      .execute();
  });
}
