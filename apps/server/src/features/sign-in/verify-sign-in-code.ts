import { timingSafeEqual } from 'node:crypto';
import type { ChallengeInput, SessionInput } from '@fach/domain/sign-in/sign-in-schemas';
import { sql } from 'kysely';
import { acquireLock } from '../../database/acquire-lock.ts';
import type { QueryContext } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { getRequiredCodeLength, hashSignInCode } from './sign-in-code.ts';

const MAX_ATTEMPT_COUNT = 5;

/** Marks the challenge as used and returns its verified address, or counts a failed attempt and throws. */
export async function verifySignInCode(context: QueryContext, input: SessionInput): Promise<ChallengeInput> {
  const { challengeId, code } = input;
  const now = context.clock.getNow();
  const codeHash = hashSignInCode(context.config.APP_SECRET, challengeId, code);

  // The callback returns for a wrong code and does not throw, so that the failed attempt is committed.
  const identity = await context.database.transaction().execute(async (transaction) => {
    const challenge = await transaction
      .selectFrom('signInChallenges')
      .select(['email', 'codeHash'])
      .where('id', '=', challengeId)
      .executeTakeFirst();
    if (!challenge) {
      return undefined;
    }

    // Attempts on all challenges of one address run in sequence, so each sees the failures before it.
    await acquireLock(transaction, `sign-in-email:${challenge.email}`);
    const requiredCodeLength = await getRequiredCodeLength(transaction, challenge.email, now);
    const isCorrect = timingSafeEqual(codeHash, challenge.codeHash);
    const openChallenge = await transaction
      .updateTable('signInChallenges')
      .set(isCorrect ? { usedAt: now } : { failedAttemptCount: sql`failed_attempt_count + 1` })
      .where('id', '=', challengeId)
      .where('usedAt', 'is', null)
      .where('expiresAt', '>', now.toISOString())
      .where('failedAttemptCount', '<', MAX_ATTEMPT_COUNT)
      .where('codeLength', '>=', requiredCodeLength)
      .returning(['email', 'locale'])
      .executeTakeFirst();
    return isCorrect ? openChallenge : undefined;
  });

  if (!identity) {
    throw new ApiError(
      'invalid_code',
      `the code of challenge ${challengeId} is wrong, expired, used or out of attempts`,
    );
  }
  return identity;
}
