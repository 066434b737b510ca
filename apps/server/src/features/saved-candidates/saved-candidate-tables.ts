import type { Timestamp } from '../../database/column-types.ts';

export interface SavedCandidateTables {
  savedCandidates: { companyId: string; tradespersonId: string; savedAt: Timestamp };
}
