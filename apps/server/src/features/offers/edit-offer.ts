import type { OfferInput } from '@fach/domain/offers/offer-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { indexOffer } from '../offer-search/index-offers.ts';
import { lockOwnOffer } from './offer-queries.ts';
import { toOfferColumns } from './to-offer-columns.ts';

export async function editOffer(
  { database, clock }: Dependencies,
  companyId: string,
  offerId: string,
  input: OfferInput,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockOwnOffer(transaction, companyId, offerId);
    const columns = await toOfferColumns(transaction, input);
    await transaction
      .updateTable('offers')
      .set({ ...columns, updatedAt: clock.getNow() })
      .where('id', '=', offerId)
      .execute();
    await indexOffer(transaction, offerId);
  });
}
