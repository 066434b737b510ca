import { acquireLock } from '../../database/acquire-lock.ts';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { canViewOffer } from '../offers/can-view-offer.ts';

const MAX_SAVED_OFFER_COUNT = 1000;

async function enforceSavedOfferLimit(transaction: Database, userId: string): Promise<void> {
  const excessRow = await transaction
    .selectFrom('savedOffers')
    .select('offerId')
    .where('userId', '=', userId)
    .offset(MAX_SAVED_OFFER_COUNT)
    .executeTakeFirst();
  if (excessRow) {
    throw new ApiError('limit_reached', `user ${userId} has reached MAX_SAVED_OFFER_COUNT ${MAX_SAVED_OFFER_COUNT}`, {
      limit: MAX_SAVED_OFFER_COUNT,
    });
  }
}

/** Saving a saved offer changes nothing. */
export async function saveOffer({ database, clock }: Dependencies, userId: string, offerId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // The lock serializes a user's saves, so that concurrent ones cannot exceed the limit together.
    await acquireLock(transaction, `saved_offers:${userId}`);
    await transaction
      .selectFrom('offers')
      .select('id')
      .where('id', '=', offerId)
      .where(canViewOffer(userId))
      .executeTakeFirstOrThrow(() => createNotFoundError('offer', offerId));
    await transaction
      .insertInto('savedOffers')
      .values({ userId, offerId, savedAt: clock.getNow() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await enforceSavedOfferLimit(transaction, userId);
  });
}
