import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { closeOfferInTransaction } from '../offers/close-offer.ts';
import { decideReports } from './decide-reports.ts';
import type { Restriction } from './moderation-schemas.ts';
import { recordAction } from './record-action.ts';

/** Closes and hides the offer permanently, and decides its open reports. Removing a removed offer changes nothing. */
export async function removeOffer(
  { database, clock }: QueryContext,
  offerId: string,
  restriction: Restriction,
): Promise<void> {
  const { operatorEmail, reason, ...violation } = restriction;
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    // The row lock keeps the company from reopening the offer between the two updates.
    const offer = await transaction
      .selectFrom('offers')
      .select(['companyId', 'removedAt'])
      .where('id', '=', offerId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('offer', offerId));
    if (offer.removedAt !== null) {
      return;
    }

    await closeOfferInTransaction(transaction, now, offerId);
    await transaction.updateTable('offers').set({ removedAt: now }).where('id', '=', offerId).execute();
    const actionId = await recordAction(transaction, {
      type: 'remove_offer',
      userId: offer.companyId,
      offerId,
      operatorEmail,
      reason,
      violation,
      createdAt: now,
    });
    await decideReports(transaction, actionId, { targetType: 'offer', targetId: offerId });
  });
}
