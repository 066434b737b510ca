import type { ApplicationInput } from '@fach/domain/applications/application-schemas';
import { getMissingProfileFields } from '@fach/domain/profiles/profile-completeness';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limits.ts';
import { trackEvent } from '../accounts/track-event.ts';
import { attachCv } from '../cv/cv-queries.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { markNotificationsRead } from '../notifications/mark-notifications-read.ts';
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

/** The share lock makes a concurrent close wait, so no application arrives after the offer has closed. */
async function lockOpenOffer(
  transaction: Database,
  tradespersonId: string,
  offerId: string,
): Promise<{ companyId: string }> {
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
  return offer;
}

/** Returns the application's id. */
export async function submitApplication(
  dependencies: Dependencies,
  tradespersonId: string,
  input: ApplicationInput,
): Promise<string> {
  const { offerId, coverNote } = input;
  const now = dependencies.clock.getNow();

  const applicationId = await dependencies.database.transaction().execute(async (transaction) => {
    await requireCompleteProfile(transaction, tradespersonId);
    const { companyId } = await lockOpenOffer(transaction, tradespersonId, offerId);

    const { id } = await transaction
      .insertInto('applications')
      .values({ offerId, companyId, tradespersonId, coverNote, status: 'submitted', createdAt: now, updatedAt: now })
      .onConflict((conflict) => conflict.columns(['tradespersonId', 'offerId']).doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiError('already_applied', `user ${tradespersonId} has already applied to offer ${offerId}`),
      );
    await transaction
      .insertInto('applicationEvents')
      .values({ applicationId: id, toStatus: 'submitted', createdAt: now })
      .execute();
    if (input.attachCv) {
      await attachCv(transaction, id, tradespersonId);
    }
    await consumeRateLimit(transaction, APPLICATION_LIMIT, tradespersonId, now);
    await markNotificationsRead(transaction, now, tradespersonId, { type: 'invitation', offerId });
    await createNotifications(transaction, now, [
      { userId: companyId, data: { type: 'application_status', applicationId: id } },
    ]);
    return id;
  });

  await trackEvent(dependencies, {
    name: 'application_submitted',
    userId: tradespersonId,
    properties: { applicationId, offerId },
  });
  return applicationId;
}
