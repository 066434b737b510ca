import type { ApplicationInput } from '@fach/domain/applications/application-schemas';
import { getMissingProfileFields } from '@fach/domain/profiles/profile-completeness';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limits.ts';
import { canViewOffer } from '../offers/can-view-offer.ts';

const APPLICATION_LIMIT: RateLimit = { name: 'applications_per_day', maxCount: 100, window: { days: 1 } };

async function requireCompleteProfile(transaction: Database, tradespersonId: string): Promise<void> {
  const profile = await transaction
    .selectFrom('tradespersonProfiles')
    .selectAll()
    .where('userId', '=', tradespersonId)
    .forShare()
    .executeTakeFirstOrThrow(() => createNotFoundError('tradesperson profile', tradespersonId));
  const missingFields = getMissingProfileFields(profile);
  if (missingFields.length > 0) {
    throw new ApiError('profile_incomplete', `the profile lacks ${missingFields.join(', ')}`, { missingFields });
  }
}

/** Returns the application's id. */
export function submitApplication(
  dependencies: Dependencies,
  tradespersonId: string,
  input: ApplicationInput,
): Promise<string> {
  const { offerId, coverNote } = input;
  const now = dependencies.clock.getNow();

  return dependencies.database.transaction().execute(async (transaction) => {
    await requireCompleteProfile(transaction, tradespersonId);

    // The share lock makes a concurrent close wait, so no application arrives after the offer has closed.
    const offer = await transaction
      .selectFrom('offers')
      .select(['companyId', 'status'])
      .where('id', '=', offerId)
      .where(canViewOffer(tradespersonId))
      .forShare()
      .executeTakeFirstOrThrow(() => createNotFoundError('offer', offerId));
    if (offer.status === 'closed') {
      throw new ApiError('offer_closed', `offer ${offerId} is closed`);
    }

    const { id: applicationId } = await transaction
      .insertInto('applications')
      .values({
        offerId,
        companyId: offer.companyId,
        tradespersonId,
        coverNote,
        status: 'submitted',
        createdAt: now,
        updatedAt: now,
      })
      .onConflict((conflict) => conflict.columns(['tradespersonId', 'offerId']).doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiError('already_applied', `user ${tradespersonId} has already applied to offer ${offerId}`),
      );
    await transaction
      .insertInto('applicationEvents')
      .values({ applicationId, toStatus: 'submitted', createdAt: now })
      .execute();
    await consumeRateLimit(transaction, APPLICATION_LIMIT, tradespersonId, now);
    return applicationId;
  });
}
