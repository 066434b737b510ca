import type { CompanyProfile, CompanyProfileInput, CompanySummary } from '@fach/domain/companies/company-schemas';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { parsePhoneNumber } from '../profiles/parse-phone-number.ts';

const IS_VERIFIED = sql<boolean>`company_profiles.verified_at is not null`;

function selectLogoUrl({ config }: QueryContext): RawBuilder<string | null> {
  return sql`${config.PUBLIC_URL} || '/logos/' || company_profiles.logo_key`;
}

/** A deleted company has no profile row, and its summary has no name. */
export function selectCompanySummary(context: QueryContext, companyId: Expression<string>): RawBuilder<CompanySummary> {
  return sql`(
    select json_build_object(
      'id', company.id,
      'name', company_profiles.name,
      'logoUrl', ${selectLogoUrl(context)},
      'isVerified', ${IS_VERIFIED}
    )
    from (select ${companyId} as id) as company
    left join company_profiles on company_profiles.user_id = company.id
  )`;
}

export function getCompanyProfile(context: QueryContext, companyId: string): Promise<CompanyProfile> {
  return context.database
    .selectFrom('companyProfiles')
    .select(['userId as id', 'name', 'taxId', 'description', 'region', 'city', 'contactEmail', 'contactPhone'])
    .select([selectLogoUrl(context).as('logoUrl'), IS_VERIFIED.as('isVerified')])
    .where('userId', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('company profile', companyId));
}

export async function saveCompanyProfile(
  database: Database,
  companyId: string,
  input: CompanyProfileInput,
): Promise<void> {
  const columns = {
    ...input,
    contactPhone: input.contactPhone && parsePhoneNumber(input.contactPhone, 'contactPhone'),
  };
  await database
    .insertInto('companyProfiles')
    .values({ ...columns, userId: companyId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
    .execute();
}
