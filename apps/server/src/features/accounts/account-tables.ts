import type { Role } from '@fach/domain/accounts/account-schemas';
import type { Locale } from '@fach/domain/locales/locales';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../database/column-types.ts';

export interface AccountTables {
  users: {
    id: Generated<string>;
    /** `null` in the tombstone row that replaces a deleted account. */
    email: string | null;
    role: Role | null;
    locale: Locale;
    analyticsConsent: Generated<boolean>;
    disclaimerAcceptedAt: Timestamp | null;
    createdAt: Timestamp;
    suspendedAt: Timestamp | null;
    deletedAt: Timestamp | null;
  };
}
