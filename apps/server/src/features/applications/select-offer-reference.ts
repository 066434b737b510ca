import type { OfferReference } from '@fach/domain/applications/application-schemas';
import { type AliasableExpression, type Expression, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { SqlContext } from '../../dependencies.ts';
import { selectCompanySummary } from '../companies/company-queries.ts';

export function selectOfferReference(
  context: SqlContext,
  offerId: Expression<string>,
): AliasableExpression<OfferReference> {
  return context.database
    .selectFrom('offers')
    .select((builder) =>
      jsonBuildObject({
        id: builder.ref('id'),
        title: builder.ref('title'),
        trade: builder.ref('trade'),
        region: builder.ref('region'),
        city: builder.ref('city'),
        status: builder.ref('status'),
        isRemoved: sql<boolean>`removed_at is not null`,
        company: selectCompanySummary(context, sql.ref('offers.companyId')),
      }).as('reference'),
    )
    .where('id', '=', offerId)
    .$asScalar();
}
