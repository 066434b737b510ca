import { randomUUID } from 'node:crypto';
import { addDuration } from '@fach/domain/dates/durations';
import { type Challenge, type ChallengeInput, CODE_LIFETIME_MINUTES } from '@fach/domain/sign-in/sign-in-schemas';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createFieldError } from '../../http/api-error.ts';
import { type Email, RecipientRefusedError } from '../../ports/mailer.ts';
import { buildSignInEmail } from './build-sign-in-email.ts';
import { enforceChallengeLimits } from './enforce-challenge-limits.ts';
import { findReviewAccountCode } from './find-review-account-code.ts';
import { generateSignInCode, getRequiredCodeLength, hashSignInCode } from './sign-in-code.ts';

interface ChallengeRequest extends ChallengeInput {
  clientAddress: string;
}

async function sendChallengeEmail(
  { database, mailer }: Dependencies,
  challengeId: string,
  email: Email,
): Promise<void> {
  try {
    await mailer.sendEmail(email);
  } catch (error) {
    await database.deleteFrom('signInChallenges').where('id', '=', challengeId).execute();
    throw error instanceof RecipientRefusedError
      ? createFieldError('email', 'invalid_email')
      : new ApiError('mail_unavailable', 'the mail server did not accept the sign-in email', { cause: error });
  }
}

/** Emails a code to `request.email`. It never reads `users`, so the result reveals nothing about an account. */
export async function createChallenge(dependencies: Dependencies, request: ChallengeRequest): Promise<Challenge> {
  const { config, database, clock } = dependencies;
  const now = clock.getNow();
  const challengeId = randomUUID();
  const expiresAt = addDuration(now, { minutes: CODE_LIFETIME_MINUTES }).toISOString();
  const reviewCode = findReviewAccountCode(config, request.email);
  const code = reviewCode ?? generateSignInCode(await getRequiredCodeLength(database, request.email, now));
  const codeLength = code.length;
  const codeHash = hashSignInCode(config.APP_SECRET, challengeId, code);

  await database.transaction().execute(async (transaction) => {
    await enforceChallengeLimits(transaction, request, now);
    await transaction
      .insertInto('signInChallenges')
      .values({ ...request, id: challengeId, codeHash, codeLength, createdAt: now, expiresAt })
      .execute();
  });

  // The email is sent after the commit, so that a slow mail server holds no database connection.
  if (!reviewCode) {
    await sendChallengeEmail(dependencies, challengeId, buildSignInEmail(request.email, request.locale, code));
  }
  return { challengeId, codeLength, expiresAt };
}
