import { z } from 'zod';
import { userSchema } from '../accounts/account-schemas.ts';
import { timestampSchema } from '../dates/dates.ts';
import { idSchema } from '../ids/id-schemas.ts';
import { localeSchema } from '../locales/locales.ts';

export const RESEND_INTERVAL_SECONDS = 30;
export const CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH, { abort: true }).check(z.email());

export const challengeInputSchema = z.object({ email: emailSchema, locale: localeSchema });
export type ChallengeInput = z.infer<typeof challengeInputSchema>;

export const challengeSchema = z.object({ challengeId: idSchema, codeLength: z.number(), expiresAt: timestampSchema });
export type Challenge = z.infer<typeof challengeSchema>;

export function normalizeSignInCode(code: string): string {
  return code.replace(/[\s-]/g, '');
}

export const sessionInputSchema = z.object({
  challengeId: idSchema,
  code: z.string().max(40).overwrite(normalizeSignInCode),
});
export type SessionInput = z.infer<typeof sessionInputSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
