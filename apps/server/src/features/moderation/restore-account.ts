import type { QueryContext } from '../../dependencies.ts';
import { lockModeratedAccount } from './moderated-account-queries.ts';
import type { Decision } from './moderation-schemas.ts';
import { recordAction } from './record-action.ts';

/** Restoring an account that is not suspended changes nothing. */
export async function restoreAccount(
  { database, clock }: QueryContext,
  userId: string,
  decision: Decision,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const account = await lockModeratedAccount(transaction, userId);
    if (account.suspendedAt === null) {
      return;
    }

    await transaction.updateTable('users').set({ suspendedAt: null }).where('id', '=', userId).execute();
    await recordAction(transaction, { ...decision, type: 'restore_account', userId, createdAt: clock.getNow() });
  });
}
