import type { QueryContext } from '../../dependencies.ts';
import { decideReports } from './decide-reports.ts';
import { lockModeratedAccount } from './moderated-account-queries.ts';
import type { Restriction } from './moderation-schemas.ts';
import { recordAction } from './record-action.ts';

/**
 * Every request and every query reads `suspendedAt`, so the suspension takes effect with the commit.
 * It decides all open reports about the account. Suspending a suspended account changes nothing.
 */
export async function suspendAccount(
  { database, clock }: QueryContext,
  userId: string,
  restriction: Restriction,
): Promise<void> {
  const { operatorEmail, reason, ...violation } = restriction;
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    const account = await lockModeratedAccount(transaction, userId);
    if (account.suspendedAt !== null) {
      return;
    }

    await transaction.updateTable('users').set({ suspendedAt: now }).where('id', '=', userId).execute();
    const actionId = await recordAction(transaction, {
      type: 'suspend_account',
      userId,
      operatorEmail,
      reason,
      violation,
      createdAt: now,
    });
    await decideReports(transaction, actionId, { targetUserId: userId });
  });
}
