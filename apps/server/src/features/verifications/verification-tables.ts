import type { Generated } from 'kysely';
import type { Timestamp } from '../../database/column-types.ts';

export interface VerificationTables {
  /** Approval deletes the request and sets `companyProfiles.verifiedAt`. */
  verificationRequests: {
    id: Generated<string>;
    companyId: string;
    registerNumber: string | null;
    /** `null` while the request is pending. */
    rejectionReason: string | null;
    createdAt: Timestamp;
  };
}
