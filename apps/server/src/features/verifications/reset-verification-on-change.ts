import type { CompanyProfile } from '@fach/domain/companies/company-schemas';
import type { Database } from '../../database/database.ts';

/**
 * Removes the company's badge and its verification request if `name` or `taxId` differs from the stored profile.
 * Call it in the transaction that saves the profile, before the write.
 */
export async function resetVerificationOnChange(
  transaction: Database,
  companyId: string,
  { name, taxId }: Pick<CompanyProfile, 'name' | 'taxId'>,
): Promise<void> {
  // The row lock serializes this with a concurrent request or approval.
  const profile = await transaction
    .selectFrom('companyProfiles')
    .select(['name', 'taxId'])
    .where('userId', '=', companyId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!profile || (profile.name === name && profile.taxId === taxId)) {
    return;
  }
  await transaction.updateTable('companyProfiles').set({ verifiedAt: null }).where('userId', '=', companyId).execute();
  await transaction.deleteFrom('verificationRequests').where('companyId', '=', companyId).execute();
}
