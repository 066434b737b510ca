import type { Generated } from 'kysely';
import type { Timestamp } from '../../database/column-types.ts';
import type { ModerationActionType, VerificationMethod, Violation } from './moderation-schemas.ts';

export interface ModerationTables {
  operatorSessions: { id: Generated<string>; email: string; expiresAt: Timestamp };
  moderationActions: {
    id: Generated<string>;
    type: ModerationActionType;
    operatorEmail: string;
    /** The account that the action concerns. */
    userId: string;
    offerId: string | null;
    reason: string;
    violation: Violation | null;
    verificationMethod: VerificationMethod | null;
    createdAt: Timestamp;
  };
}
