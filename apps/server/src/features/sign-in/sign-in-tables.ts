import type { Locale } from '@fach/domain/locales/locales';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../database/column-types.ts';

export interface SignInTables {
  sessions: { id: Generated<string>; userId: string; expiresAt: Timestamp };
  signInChallenges: {
    id: string;
    email: string;
    clientAddress: string;
    locale: Locale;
    codeHash: Buffer;
    codeLength: number;
    failedAttemptCount: Generated<number>;
    createdAt: Timestamp;
    expiresAt: Timestamp;
    usedAt: Timestamp | null;
  };
}
