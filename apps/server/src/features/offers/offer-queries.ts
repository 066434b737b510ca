import type { Offer, OfferSummary, OwnOfferQuery, OwnOfferSummary } from '@fach/domain/offers/offer-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { type Expression, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import type { QueryContext, SqlContext } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { fetchPage } from '../../http/pagination.ts';
import { selectCompanySummary } from '../companies/company-queries.ts';
import { isOfferSaved } from '../saved-offers/is-offer-saved.ts';
import {
  addRequirementMatches,
  createRequirementMatcher,
  type OfferRequirements,
  type OfferViewer,
} from './add-requirement-matches.ts';
import { canViewOffer } from './can-view-offer.ts';

export type OfferSummaryRow = Omit<OfferSummary, 'requirementMatch'> & OfferRequirements;

/**
 * Selects the open and closed offers that `viewerId` may see; it is undefined for a visitor.
 * `addRequirementMatches` completes the rows.
 */
export function selectOfferSummaries(
  context: SqlContext,
  viewerId: string | undefined,
  distanceKm: Expression<number | null> = sql.lit(null),
): SelectQueryBuilder<Tables, 'offers', OfferSummaryRow> {
  return context.database
    .selectFrom('offers')
    .select([
      'offers.id',
      'offers.title',
      'offers.trade',
      'offers.type',
      'offers.region',
      'offers.city',
      'offers.pay',
      'offers.payText',
      'offers.accommodation',
      'offers.requiredQualifications',
      'offers.requiredLanguages',
      'offers.status',
      'offers.publishedAt',
      selectCompanySummary(context, sql.ref('offers.companyId')).as('company'),
      isOfferSaved(viewerId).as('isSaved'),
      sql<number | null>`${distanceKm}`.as('distanceKm'),
    ])
    .where(canViewOffer(viewerId));
}

export async function getOffer(context: QueryContext, viewer: OfferViewer | null, offerId: string): Promise<Offer> {
  const viewerApplication = context.database
    .selectFrom('applications')
    .select((builder) => jsonBuildObject({ id: builder.ref('id'), status: builder.ref('status') }).as('application'))
    .where('offerId', '=', offerId)
    .where('tradespersonId', '=', viewer?.id ?? null);

  const offer = await selectOfferSummaries(context, viewer?.id)
    .select(['description', 'requirements', 'startDate', 'localityId', 'workConditions'])
    .select(['createdAt', 'updatedAt', 'closedAt', 'expiresAt', 'removedAt'])
    .select(viewerApplication.as('application'))
    .where('offers.id', '=', offerId)
    .executeTakeFirstOrThrow(() => createNotFoundError('offer', offerId));
  const matchOffer = createRequirementMatcher(context, viewer);
  return { ...offer, requirementMatch: matchOffer(offer) };
}

export async function listOwnOffers(
  context: QueryContext,
  company: OfferViewer,
  { status, cursor }: OwnOfferQuery,
): Promise<Page<OwnOfferSummary>> {
  let query = selectOfferSummaries(context, company.id)
    .select(['expiresAt', 'removedAt'])
    .select(sql<number>`(select count(*)::integer from applications where offer_id = offers.id)`.as('applicantCount'))
    .where('offers.companyId', '=', company.id);
  if (status) {
    query = query.where('offers.status', '=', status);
  }
  const page = await fetchPage(query, {
    cursor,
    sortColumns: ['offers.publishedAt', 'offers.id'],
    getSortKey: (offer) => [offer.publishedAt, offer.id],
  });
  return addRequirementMatches(context, company, page);
}

/** Locks an offer for a change by its company. Another company's offer is not found, and a removed one is refused. */
export async function lockOwnOffer(
  transaction: Database,
  companyId: string,
  offerId: string,
): Promise<Selectable<Tables['offers']>> {
  const offer = await transaction
    .selectFrom('offers')
    .selectAll()
    .where('id', '=', offerId)
    .where('companyId', '=', companyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('offer', offerId));
  if (offer.removedAt !== null) {
    throw new ApiError('offer_closed', `offer ${offerId} was removed by an operator and cannot be changed`);
  }
  return offer;
}

export async function requireOwnOffer(database: Database, companyId: string, offerId: string): Promise<void> {
  await database
    .selectFrom('offers')
    .select('id')
    .where('id', '=', offerId)
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('offer', offerId));
}
