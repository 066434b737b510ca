import type { Availability } from '@fach/domain/profiles/availability';
import type { LanguageSkill } from '@fach/domain/qualifications/languages';
import type { Country } from '@fach/domain/regions/regions';
import type { Generated } from 'kysely';
import type { Timestamp } from '../../database/column-types.ts';

export interface ProfileTables {
  tradespersonProfiles: {
    userId: string;
    displayName: string | null;
    headline: Generated<string>;
    trades: Generated<string[]>;
    skills: Generated<string[]>;
    region: string | null;
    city: string | null;
    localityId: number | null;
    availability: Availability | null;
    availableFrom: string | null;
    phone: string | null;
    languages: Generated<LanguageSkill[]>;
    workCountries: Generated<Country[]>;
    visibleInSearch: Generated<boolean>;
    verifiedCompaniesOnly: Generated<boolean>;
    /** Whether `getMissingProfileFields` returned no field at the last update. */
    isComplete: Generated<boolean>;
    createdAt: Timestamp;
  };
}
