import type { PushTokenInput } from '@fach/domain/notifications/notification-schemas';
import type { QueryContext } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import type { SessionUser } from '../sign-in/session-queries.ts';

const MAX_PUSH_TOKEN_COUNT = 20;

/** Moves the token to the caller's session. An account keeps its MAX_PUSH_TOKEN_COUNT latest tokens. */
export async function registerPushToken(
  { database, clock }: QueryContext,
  { id: userId, sessionId }: SessionUser,
  { token, platform }: PushTokenInput,
): Promise<void> {
  const registration = { platform, userId, sessionId, updatedAt: clock.getNow() };

  await database.transaction().execute(async (transaction) => {
    // The lock makes a concurrent sign-out wait, and then remove this token with the session.
    await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => new ApiError('unauthenticated', `session ${sessionId} has ended`));
    await transaction
      .insertInto('pushTokens')
      .values({ token, ...registration })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(registration))
      .execute();

    const excessTokenIds = transaction
      .selectFrom('pushTokens')
      .select('id')
      .where('userId', '=', userId)
      .orderBy('updatedAt', 'desc')
      .orderBy('id', 'desc')
      .offset(MAX_PUSH_TOKEN_COUNT);
    await transaction.deleteFrom('pushTokens').where('id', 'in', excessTokenIds).execute();
  });
}
