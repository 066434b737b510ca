import { createHmac, timingSafeEqual } from 'node:crypto';
import { idSchema } from '@fach/domain/ids/id-schemas';
import type { Locale } from '@fach/domain/locales/locales';
import { z } from 'zod';
import type { Config } from '../../config.ts';
import { deriveKey } from '../../derive-key.ts';

export const unsubscribeParamsSchema = z.object({ userId: idSchema, signature: z.hash('sha256') });
export type UnsubscribeParams = z.infer<typeof unsubscribeParamsSchema>;

function signUserId(config: Config, userId: string): Buffer {
  return createHmac('sha256', deriveKey(config.APP_SECRET, 'unsubscribe-link')).update(userId).digest();
}

/** The link does not expire, and can only turn the email digest off. */
export function createUnsubscribeUrl(config: Config, userId: string, locale: Locale): string {
  return `${config.PUBLIC_URL}/unsubscribe/${userId}/${signUserId(config, userId).toString('hex')}?locale=${locale}`;
}

export function hasValidSignature(config: Config, { userId, signature }: UnsubscribeParams): boolean {
  return timingSafeEqual(signUserId(config, userId), Buffer.from(signature, 'hex'));
}
