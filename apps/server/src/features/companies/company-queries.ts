import type { Company, CompanyProfile, CompanySummary } from '@fach/domain/companies/company-schemas';
import { type Expression, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Tables } from '../../database/tables.ts';
import type { QueryContext, SqlContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { isSuspended } from '../accounts/is-suspended.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { getResponseStatistics } from '../applications/get-response-statistics.ts';
import { isBlocked } from '../blocks/is-blocked.ts';

const IS_VERIFIED = sql<boolean>`company_profiles.verified_at is not null`;

function selectLogoUrl({ config }: SqlContext): RawBuilder<string | null> {
  return sql`${config.PUBLIC_URL} || '/logos/' || company_profiles.logo_key`;
}

/** A deleted company has no profile row, and its summary has no name. */
export function selectCompanySummary(context: SqlContext, companyId: Expression<string>): RawBuilder<CompanySummary> {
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

function selectPublicProfile(
  context: QueryContext,
  companyId: string,
): SelectQueryBuilder<Tables, 'companyProfiles', Omit<Company, 'responseStatistics'>> {
  return context.database
    .selectFrom('companyProfiles')
    .select(['userId as id', 'name', 'description', 'region', 'city'])
    .select([selectLogoUrl(context).as('logoUrl'), IS_VERIFIED.as('isVerified')])
    .where('userId', '=', companyId);
}

export function getCompanyProfile(context: QueryContext, companyId: string): Promise<CompanyProfile> {
  return selectPublicProfile(context, companyId)
    .select(['localityId', 'taxId', 'contactEmail', 'contactPhone'])
    .executeTakeFirstOrThrow(() => createNotFoundError('company profile', companyId));
}

/** `viewer` is null for a visitor. */
export async function getCompany(context: QueryContext, viewer: Viewer | null, companyId: string): Promise<Company> {
  const userId = sql.ref<string>('companyProfiles.userId');
  const isCompanyBlocked = viewer ? isBlocked(viewer.id, userId) : sql.lit(false);
  const profile = await selectPublicProfile(context, companyId)
    .where(sql<boolean>`not ${isSuspended(userId)} and not ${isCompanyBlocked}`)
    .executeTakeFirstOrThrow(() => createNotFoundError('company', companyId));
  return { ...profile, responseStatistics: await getResponseStatistics(context, companyId) };
}
