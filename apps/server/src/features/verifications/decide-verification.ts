import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Approval, Decision } from '../moderation/moderation-schemas.ts';
import { recordAction } from '../moderation/record-action.ts';
import { getPendingVerification } from './verification-queries.ts';

/** A request that was decided, replaced or reset by a profile change is not found. */
export async function approveVerification(
  { database, clock }: QueryContext,
  requestId: string,
  approval: Approval,
): Promise<void> {
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    const { companyId } = await getPendingVerification(transaction, requestId);
    // This update waits for a concurrent profile change. If that deleted the request, the next statement rolls back.
    await transaction.updateTable('companyProfiles').set({ verifiedAt: now }).where('userId', '=', companyId).execute();
    await transaction
      .deleteFrom('verificationRequests')
      .where('id', '=', requestId)
      .where('rejectionReason', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('verification request', requestId));
    await recordAction(transaction, { ...approval, type: 'approve_verification', userId: companyId, createdAt: now });
  });
}

export async function rejectVerification(
  { database, clock }: QueryContext,
  requestId: string,
  decision: Decision,
): Promise<void> {
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    const { companyId } = await transaction
      .updateTable('verificationRequests')
      .set({ rejectionReason: decision.reason })
      .where('id', '=', requestId)
      .where('rejectionReason', 'is', null)
      .returning('companyId')
      .executeTakeFirstOrThrow(() => createNotFoundError('verification request', requestId));
    await recordAction(transaction, { ...decision, type: 'reject_verification', userId: companyId, createdAt: now });
  });
}
