import { addDuration } from '@fach/domain/dates/durations';
import type { ChallengeInput, Session } from '@fach/domain/sign-in/sign-in-schemas';
import type { QueryContext } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { getUserById } from '../accounts/account-queries.ts';
import { signSessionToken } from './session-token.ts';

const SESSION_LIFETIME = { days: 180 };

/** Signs in the owner of a verified address, and creates the account on its first sign-in. */
export function createSession(context: QueryContext, { email, locale }: ChallengeInput): Promise<Session> {
  const now = context.clock.getNow();

  return context.database.transaction().execute(async (transaction) => {
    const { id: userId, suspendedAt } = await transaction
      .insertInto('users')
      .values({ email, locale, createdAt: now })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ locale }))
      .returning(['id', 'suspendedAt'])
      .executeTakeFirstOrThrow();
    if (suspendedAt !== null) {
      throw new ApiError('account_suspended', `user ${userId} is suspended`);
    }

    const session = await transaction
      .insertInto('sessions')
      .values({ userId, expiresAt: addDuration(now, SESSION_LIFETIME) })
      .returning('id')
      .executeTakeFirstOrThrow();
    return {
      token: signSessionToken(context.config.APP_SECRET, session.id),
      user: await getUserById(transaction, userId),
    };
  });
}
