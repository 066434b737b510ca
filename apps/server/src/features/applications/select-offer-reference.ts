import type { OfferReference } from '@fach/domain/applications/application-schemas';
import { type Expression, type RawBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { QueryContext } from '../../dependencies.ts';
import { selectCompanySummary } from '../companies/company-queries.ts';

export function selectOfferReference(context: QueryContext, offerId: Expression<string>): RawBuilder<OfferReference> {
  const offer = context.database
    .selectFrom('offers')
    .select(['id', 'title', 'trade', 'region', 'city', 'status'])
    .select(sql<boolean>`removed_at is not null`.as('isRemoved'))
    .select(selectCompanySummary(context, sql.ref('offers.companyId')).as('company'))
    .where('id', '=', offerId);
  return jsonObjectFrom(offer).$notNull();
}
