import type { Dependencies } from '../../dependencies.ts';
import { lockOwnOffer } from './offer-queries.ts';

/** Closing a closed offer changes nothing. */
export async function closeOffer({ database, clock }: Dependencies, companyId: string, offerId: string): Promise<void> {
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    const offer = await lockOwnOffer(transaction, companyId, offerId);
    if (offer.status === 'closed') {
      return;
    }
    await transaction
      .updateTable('offers')
      .set({ status: 'closed', closedAt: now, updatedAt: now })
      .where('id', '=', offerId)
      .execute();
  });
}
