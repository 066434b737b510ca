import type { CandidateFilters, CandidateSearchQuery } from '@fach/domain/candidates/candidate-filters';
import type { CandidateListItem } from '@fach/domain/candidates/candidate-schemas';
import { getToday } from '@fach/domain/dates/dates';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Tables } from '../../database/tables.ts';
import type { QueryContext } from '../../dependencies.ts';
import { fetchPage } from '../../http/pagination.ts';
import { selectDistanceKm } from '../localities/locality-distance.ts';
import { requireLocality } from '../localities/locality-queries.ts';
import { selectCurrentAvailability } from '../profiles/current-availability.ts';
import { matchesQualificationFilter, selectQualificationStatus } from '../qualifications/qualification-filter.ts';
import { isVisibleInSearch } from './can-view-candidate.ts';
import { selectCandidateSummaries } from './candidate-queries.ts';
import { hasSparseCircle, selectMatchingListings } from './select-matching-listings.ts';

/** Selects the candidate of `listing`, under the conditions that depend on the company or on the date. */
function selectListedCandidate(
  context: QueryContext,
  companyId: string,
  { availability, localityId, qualification }: CandidateFilters,
): SelectQueryBuilder<Tables, 'tradespersonProfiles', CandidateListItem> {
  const today = getToday(context.clock.getNow());
  const distanceKm =
    localityId === undefined
      ? sql<number | null>`null`
      : selectDistanceKm(sql.ref('tradespersonProfiles.localityId'), localityId);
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
  const isCircleSparse = await hasSparseCircle(context.database, filters);
  const query = context.database
    .selectFrom(selectMatchingListings(context.database, filters, isCircleSparse).as('listing'))
    .crossJoinLateral(selectListedCandidate(context, companyId, filters).as('candidate'))
    .selectAll('candidate')
    .select('listing.createdAt');

  return fetchPage(query, {
    cursor,
    sortColumns: ['listing.createdAt', 'listing.userId'],
    getSortKey: (candidate) => [candidate.createdAt, candidate.id],
  });
}
