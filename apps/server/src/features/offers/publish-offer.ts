import { randomUUID } from 'node:crypto';
import { REQUIRED_COMPANY_FIELDS } from '@fach/domain/companies/company-schemas';
import { getOfferExpiry } from '@fach/domain/offers/offer-expiry';
import type { NewOffer } from '@fach/domain/offers/offer-schemas';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limits.ts';
import { lockOwnOffer } from './offer-queries.ts';
import { toOfferColumns } from './to-offer-columns.ts';

const OFFER_LIMIT: RateLimit = { name: 'offers_per_day', maxCount: 100, window: { days: 1 } };

async function requireCompanyProfile(transaction: Database, companyId: string): Promise<void> {
  const profile = await transaction
    .selectFrom('companyProfiles')
    .select('userId')
    .where('userId', '=', companyId)
    .forShare()
    .executeTakeFirst();
  if (!profile) {
    throw new ApiError('profile_incomplete', `company ${companyId} has no profile`, {
      missingFields: REQUIRED_COMPANY_FIELDS,
    });
  }
}

/** Returns the offer's id. Repeating a request with the same `id` creates nothing. */
export async function publishOffer(dependencies: Dependencies, companyId: string, newOffer: NewOffer): Promise<string> {
  const { id = randomUUID(), ...input } = newOffer;
  const now = dependencies.clock.getNow();

  await dependencies.database.transaction().execute(async (transaction) => {
    await requireCompanyProfile(transaction, companyId);
    const insertedOffer = await transaction
      .insertInto('offers')
      .values({
        ...toOfferColumns(input),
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
      await lockOwnOffer(transaction, companyId, id);
      return;
    }
    await consumeRateLimit(transaction, OFFER_LIMIT, companyId, now);
  });
  return id;
}
