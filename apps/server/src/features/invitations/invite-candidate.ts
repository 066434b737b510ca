import { randomUUID } from 'node:crypto';
import type { NewInvitation } from '@fach/domain/invitations/invitation-schemas';
import type { Database } from '../../database/database.ts';
import type { QueryContext } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limits.ts';
import { canViewCandidate } from '../candidates/can-view-candidate.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { lockOwnOffer } from '../offers/offer-queries.ts';

const INVITATION_LIMIT: RateLimit = { name: 'invitations_per_day', maxCount: 50, window: { days: 1 } };

async function requireInvitableCandidate(
  transaction: Database,
  companyId: string,
  { offerId, candidateId }: NewInvitation,
  now: Date,
): Promise<void> {
  const application = transaction
    .selectFrom('applications')
    .select('id')
    .where('tradespersonId', '=', candidateId)
    .where('offerId', '=', offerId);
  const { applicationId } = await transaction
    .selectFrom('tradespersonProfiles')
    .select(application.as('applicationId'))
    .where('userId', '=', candidateId)
    .where(canViewCandidate(companyId, now))
    .executeTakeFirstOrThrow(() => createNotFoundError('candidate', candidateId));
  if (applicationId) {
    throw new ApiError('already_applied', `candidate ${candidateId} has already applied to offer ${offerId}`);
  }
}

/** Returns the invitation's id. Repeating a request with the same `id` creates nothing. */
export async function inviteCandidate(
  { database, clock }: QueryContext,
  companyId: string,
  newInvitation: NewInvitation,
): Promise<string> {
  const { id = randomUUID(), offerId, candidateId } = newInvitation;
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    // The lock serializes this request with its repetitions, with applications, and with closing the offer.
    const offer = await lockOwnOffer(transaction, companyId, offerId);
    const storedInvitation = await transaction
      .selectFrom('invitations')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst();
    if (storedInvitation) {
      return;
    }
    if (offer.status === 'closed') {
      throw new ApiError('offer_closed', `offer ${offerId} is closed`);
    }
    await requireInvitableCandidate(transaction, companyId, newInvitation, now);

    await transaction
      .insertInto('invitations')
      .values({ id, offerId, companyId, candidateId, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirstOrThrow(
        () => new ApiError('already_invited', `candidate ${candidateId} is already invited to offer ${offerId}`),
      );
    await consumeRateLimit(transaction, INVITATION_LIMIT, companyId, now);
    await createNotifications(transaction, now, [
      { userId: candidateId, data: { type: 'invitation', invitationId: id, offerId } },
    ]);
  });
  return id;
}
