import type { Timestamp } from '../../database/column-types.ts';

export interface InvitationTables {
  invitations: {
    id: string;
    offerId: string;
    companyId: string;
    candidateId: string;
    createdAt: Timestamp;
    declinedAt: Timestamp | null;
  };
}
