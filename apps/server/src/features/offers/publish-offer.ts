import { randomUUID } from 'node:crypto';
import { getOfferExpiry } from '@fach/domain/offers/offer-expiry';
import type { NewOffer } from '@fach/domain/offers/offer-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limits.ts';
import { trackEvent } from '../accounts/track-event.ts';
import { requireCompanyProfile } from '../companies/require-company-profile.ts';
import { enqueueAlertMatching } from '../job-alerts/job-alert-tasks.ts';
import { resolveLocality } from '../localities/resolve-locality.ts';
import { indexOffer } from '../offer-search/index-offers.ts';
import { requireOwnOffer } from './offer-queries.ts';

const OFFER_LIMIT: RateLimit = { name: 'offers_per_day', maxCount: 100, window: { days: 1 } };

/** Returns the offer's id. Repeating a request with the same `id` creates nothing. */
export async function publishOffer(dependencies: Dependencies, companyId: string, newOffer: NewOffer): Promise<string> {
  const { id = randomUUID(), ...input } = newOffer;
  const now = dependencies.clock.getNow();

  const isCreated = await dependencies.database.transaction().execute(async (transaction) => {
    await requireCompanyProfile(transaction, companyId);
    const localityId = await resolveLocality(transaction, input);
    const insertedOffer = await transaction
      .insertInto('offers')
      .values({
        ...input,
        localityId,
        id,
        companyId,
        status: 'open',
        createdAt: now,
        updatedAt: now,
        publishedAt: now,
        expiresAt: getOfferExpiry(now),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedOffer) {
      await requireOwnOffer(transaction, companyId, id);
      return false;
    }
    await consumeRateLimit(transaction, OFFER_LIMIT, companyId, now);
    await indexOffer(transaction, id);
    await enqueueAlertMatching(transaction, id);
    return true;
  });

  if (isCreated) {
    const properties = { offerId: id, trade: input.trade, region: input.region };
    await trackEvent(dependencies, { name: 'offer_created', userId: companyId, properties });
  }
  return id;
}
