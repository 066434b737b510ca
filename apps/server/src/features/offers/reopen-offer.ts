import { addDuration } from '@fach/domain/dates/durations';
import { getOfferExpiry } from '@fach/domain/offers/offer-expiry';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueAlertMatching } from '../job-alerts/job-alert-tasks.ts';
import { indexOffer } from '../offer-search/index-offers.ts';
import { lockOwnOffer } from './offer-queries.ts';

// A younger offer keeps its publishedAt, so that closing and reopening does not move it up the list.
const MIN_REPUBLISH_AGE = { days: 14 };

/** Reopening an open offer changes nothing. */
export async function reopenOffer(
  { database, clock }: Dependencies,
  companyId: string,
  offerId: string,
): Promise<void> {
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    const offer = await lockOwnOffer(transaction, companyId, offerId);
    if (offer.status === 'open') {
      return;
    }
    const canRepublish = addDuration(new Date(offer.publishedAt), MIN_REPUBLISH_AGE) < now;
    await transaction
      .updateTable('offers')
      .set({
        status: 'open',
        closedAt: null,
        updatedAt: now,
        publishedAt: canRepublish ? now : offer.publishedAt,
        expiresAt: getOfferExpiry(now),
        expiryRemindedAt: null,
      })
      .where('id', '=', offerId)
      .execute();
    await indexOffer(transaction, offerId);
    await enqueueAlertMatching(transaction, offerId);
  });
}
