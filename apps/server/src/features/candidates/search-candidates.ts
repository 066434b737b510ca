import type { CandidateFilters, CandidateSearchQuery } from '@fach/domain/candidates/candidate-filters';
import type { CandidateListItem } from '@fach/domain/candidates/candidate-schemas';
import { getToday } from '@fach/domain/dates/dates';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Tables } from '../../database/tables.ts';
import type { QueryContext } from '../../dependencies.ts';
import { fetchPage } from '../../http/pagination.ts';
import { selectDistanceKm, selectLocalitiesWithinRadius } from '../localities/locality-distance.ts';
import { requireLocality } from '../localities/locality-queries.ts';
import { selectCurrentAvailability } from '../profiles/current-availability.ts';
import {
  listAcceptedCodes,
  matchesQualificationFilter,
  selectQualificationStatus,
} from '../qualifications/qualification-filter.ts';
import { isVisibleInSearch } from './can-view-candidate.ts';
import { ANY_TRADE } from './candidate-listings.ts';
import { selectCandidateSummaries } from './candidate-queries.ts';

/** The conditions that the index of `candidateListings` answers without reading a profile. */
function matchesListing(filters: CandidateFilters): RawBuilder<boolean> {
  const { trade = ANY_TRADE, region, city, localityId, radiusKm, qualification, language, workCountry } = filters;
  const conditions = [sql`listing.trade = ${trade}`];
  if (region) conditions.push(sql`listing.region = ${region}`);
  if (city) conditions.push(sql`listing.city_key = ${normalizeSearchText(city)}`);
  if (qualification) conditions.push(sql`listing.qualification_codes && ${listAcceptedCodes(qualification)}`);
  if (language) conditions.push(sql`${language} = any(listing.language_codes)`);
  if (workCountry) conditions.push(sql`${workCountry} = any(listing.work_countries)`);
  if (localityId !== undefined && radiusKm !== undefined) {
    // `is true` makes the subquery a hash look-up. As a join, it would lose the index's order.
    conditions.push(sql`(listing.locality_id in (${selectLocalitiesWithinRadius({ localityId, radiusKm })})) is true`);
  }
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** Selects the candidate of `listing`, under the conditions that depend on the company or on the date. */
function selectListedCandidate(
  context: QueryContext,
  companyId: string,
  { availability, localityId, qualification }: CandidateFilters,
): SelectQueryBuilder<Tables, 'tradespersonProfiles', CandidateListItem> {
  const today = getToday(context.clock.getNow());
  const distanceKm = selectDistanceKm(sql.ref('listing.localityId'), localityId ?? null);
  const qualificationStatus: RawBuilder<CandidateListItem['qualificationStatus']> = qualification
    ? selectQualificationStatus(qualification, today)
    : sql.lit(null);

  let query = selectCandidateSummaries(context, companyId)
    .select([distanceKm.as('distanceKm'), qualificationStatus.as('qualificationStatus')])
    .where('tradespersonProfiles.userId', '=', sql.ref<string>('listing.userId'))
    // An application gives access to a profile, and does not add it to the company's search results.
    .where(isVisibleInSearch(companyId));
  if (availability) query = query.where(selectCurrentAvailability(today), '=', availability);
  if (qualification) query = query.where(matchesQualificationFilter(qualification, today));
  // The limit keeps the planner from reordering the join, so the plan always starts from the listings.
  return query.limit(sql.lit(1));
}

export async function searchCandidates(
  context: QueryContext,
  companyId: string,
  { cursor, ...filters }: CandidateSearchQuery,
): Promise<Page<CandidateListItem>> {
  if (filters.localityId !== undefined) {
    await requireLocality(context.database, filters.localityId);
  }
  const query = context.database
    .selectFrom('candidateListings as listing')
    .crossJoinLateral(selectListedCandidate(context, companyId, filters).as('candidate'))
    .selectAll('candidate')
    .select('listing.createdAt')
    .where(matchesListing(filters));

  return fetchPage(query, {
    cursor,
    sortColumns: ['listing.createdAt', 'listing.userId'],
    getSortKey: (candidate) => [candidate.createdAt, candidate.id],
  });
}
