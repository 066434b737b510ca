import type { CompanyProfileInput } from '@fach/domain/companies/company-schemas';
import type { Database } from '../../database/database.ts';
import { resolveLocality } from '../localities/resolve-locality.ts';
import { indexCompanyOffers } from '../offer-search/index-offers.ts';
import { parsePhoneNumber } from '../profiles/parse-phone-number.ts';
import { resetVerificationOnChange } from '../verifications/reset-verification-on-change.ts';
import { parseTaxId } from './parse-tax-id.ts';

export async function saveCompanyProfile(
  database: Database,
  companyId: string,
  input: CompanyProfileInput,
): Promise<void> {
  const columns = {
    ...input,
    taxId: input.taxId && parseTaxId(input.taxId),
    contactPhone: input.contactPhone && parsePhoneNumber(input.contactPhone, 'contactPhone'),
    localityId: await resolveLocality(database, input),
  };

  await database.transaction().execute(async (transaction) => {
    // A rename locks the profile before the offers, and deleteAccount the reverse. Locking the user serializes the two.
    await transaction.selectFrom('users').select('id').where('id', '=', companyId).forKeyShare().execute();
    await resetVerificationOnChange(transaction, companyId, columns);
    const previousProfile = await transaction
      .selectFrom('companyProfiles')
      .select('name')
      .where('userId', '=', companyId)
      .executeTakeFirst();
    await transaction
      .insertInto('companyProfiles')
      .values({ ...columns, userId: companyId })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
      .execute();
    if (previousProfile && previousProfile.name !== columns.name) {
      await indexCompanyOffers(transaction, companyId);
    }
  });
}
