import type { OfferInput } from '@fach/domain/offers/offer-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { resolveLocality } from '../localities/resolve-locality.ts';
import { indexOffer } from '../offer-search/index-offers.ts';
import { lockOwnOffer } from './offer-queries.ts';

export async function editOffer(
  { database, clock }: Dependencies,
  companyId: string,
  offerId: string,
  input: OfferInput,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockOwnOffer(transaction, companyId, offerId);
    const localityId = await resolveLocality(transaction, input);
    await transaction
      .updateTable('offers')
      .set({ ...input, localityId, updatedAt: clock.getNow() })
      .where('id', '=', offerId)
      .execute();
    await indexOffer(transaction, offerId);
  });
}
