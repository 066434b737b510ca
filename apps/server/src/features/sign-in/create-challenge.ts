import { randomUUID } from 'node:crypto';
import { addDuration } from '@fach/domain/dates/durations';
import { type Challenge, type ChallengeInput, CODE_LIFETIME_MINUTES } from '@fach/domain/sign-in/sign-in-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createFieldError } from '../../http/api-error.ts';
import { RecipientRefusedError } from '../../ports/mailer.ts';
import { buildSignInEmail } from './build-sign-in-email.ts';
import { enforceChallengeLimits } from './enforce-challenge-limits.ts';
import { generateSignInCode, getRequiredCodeLength, hashSignInCode } from './sign-in-code.ts';

interface ChallengeRequest extends ChallengeInput {
  clientAddress: string;
}

/** Emails a code to `request.email`. It never reads `users`, so the result reveals nothing about an account. */
export async function createChallenge(dependencies: Dependencies, request: ChallengeRequest): Promise<Challenge> {
  const { config, database, clock, mailer } = dependencies;
  const now = clock.getNow();
  const challengeId = randomUUID();
  const expiresAt = addDuration(now, { minutes: CODE_LIFETIME_MINUTES }).toISOString();
  const codeLength = await getRequiredCodeLength(database, request.email, now);
  const code = generateSignInCode(codeLength);
  const codeHash = hashSignInCode(config.APP_SECRET, challengeId, code);

  await database.transaction().execute(async (transaction) => {
    await enforceChallengeLimits(transaction, request, now);
    await transaction
      .insertInto('signInChallenges')
      .values({ ...request, id: challengeId, codeHash, codeLength, createdAt: now, expiresAt })
      .execute();
  });

  // The email is sent after the commit, so that a slow mail server holds no database connection.
  try {
    await mailer.sendEmail(buildSignInEmail(request.email, request.locale, code));
  } catch (error) {
    await database.deleteFrom('signInChallenges').where('id', '=', challengeId).execute();
    throw error instanceof RecipientRefusedError
      ? createFieldError('email', 'invalid_email')
      : new ApiError('mail_unavailable', 'the mail server did not accept the sign-in email', { cause: error });
  }
  return { challengeId, codeLength, expiresAt };
}
