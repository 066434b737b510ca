import { hkdfSync } from 'node:crypto';

const KEY_LENGTH_BYTES = 32;

/** Derives a separate key for each `purpose`, so that a value signed for one is invalid for every other. */
export function deriveKey(appSecret: string, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', appSecret, '', purpose, KEY_LENGTH_BYTES));
}
