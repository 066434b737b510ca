import { REQUIRED_COMPANY_FIELDS } from '@fach/domain/companies/company-schemas';
import type { Database } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';

/** Locks the profile against a concurrent change or approval. Throws `profile_incomplete` if there is none. */
export function requireCompanyProfile(
  transaction: Database,
  companyId: string,
): Promise<{ taxId: string | null; verifiedAt: string | null }> {
  return transaction
    .selectFrom('companyProfiles')
    .select(['taxId', 'verifiedAt'])
    .where('userId', '=', companyId)
    .forShare()
    .executeTakeFirstOrThrow(
      () =>
        new ApiError('profile_incomplete', `company ${companyId} has no profile`, {
          missingFields: REQUIRED_COMPANY_FIELDS,
        }),
    );
}
