import type { Timestamp } from '../../database/column-types.ts';

export interface CompanyTables {
  companyProfiles: {
    userId: string;
    name: string;
    taxId: string | null;
    description: string;
    region: string;
    city: string;
    localityId: number | null;
    logoKey: string | null;
    contactEmail: string;
    contactPhone: string | null;
    verifiedAt: Timestamp | null;
  };
}
