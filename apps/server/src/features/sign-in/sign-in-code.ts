import { createHmac, randomInt } from 'node:crypto';
import { subtractDuration } from '@fach/domain/dates/durations';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { deriveKey } from '../../derive-key.ts';

const DEFAULT_CODE_LENGTH = 6;
const EXTENDED_CODE_LENGTH = 10;
const EXTENDED_CODE_FAILURE_THRESHOLD = 10;
export const FAILURE_WINDOW = { hours: 24 };

export function generateSignInCode(codeLength: number): string {
  return String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
}

export function hashSignInCode(appSecret: string, challengeId: string, code: string): Buffer {
  return createHmac('sha256', deriveKey(appSecret, 'sign-in-code')).update(`${challengeId}:${code}`).digest();
}

/** Repeated wrong codes lengthen the codes of `email`. That defeats brute force without locking its owner out. */
export async function getRequiredCodeLength(database: Database, email: string, now: Date): Promise<number> {
  const { failureCount } = await database
    .selectFrom('signInChallenges')
    .select(sql<number>`coalesce(sum(failed_attempt_count), 0)::integer`.as('failureCount'))
    .where('email', '=', email)
    .where('expiresAt', '>', subtractDuration(now, FAILURE_WINDOW).toISOString())
    .executeTakeFirstOrThrow();
  return failureCount >= EXTENDED_CODE_FAILURE_THRESHOLD ? EXTENDED_CODE_LENGTH : DEFAULT_CODE_LENGTH;
}
