import type { CandidateFilters, CandidateSearchQuery } from '@fach/domain/candidates/candidate-filters';
import type { CandidateListItem } from '@fach/domain/candidates/candidate-schemas';
import { getToday } from '@fach/domain/dates/dates';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import { type RawBuilder, sql } from 'kysely';
import type { QueryContext } from '../../dependencies.ts';
import { fetchPage } from '../../http/pagination.ts';
import { isWithinRadius, selectDistanceKm } from '../localities/locality-distance.ts';
import { selectCurrentAvailability } from '../profiles/current-availability.ts';
import { matchesQualificationFilter, selectQualificationStatus } from '../qualifications/qualification-filter.ts';
import { isVisibleInSearch } from './can-view-candidate.ts';
import { selectCandidateSummaries } from './candidate-queries.ts';

const LOCALITY_ID = sql.ref<number | null>('tradespersonProfiles.localityId');

function buildConditions(filters: CandidateFilters, today: string): RawBuilder<boolean>[] {
  const { trade, region, city, availability, localityId, radiusKm, qualification, language, workCountry } = filters;
  const conditions: RawBuilder<boolean>[] = [];
  if (trade) conditions.push(sql`trades @> array[${trade}]`);
  if (region) conditions.push(sql`region = ${region}`);
  if (city) conditions.push(sql`city_key = ${normalizeSearchText(city)}`);
  if (availability) conditions.push(sql`${selectCurrentAvailability(today)} = ${availability}`);
  if (localityId && radiusKm !== undefined) conditions.push(isWithinRadius(LOCALITY_ID, { localityId, radiusKm }));
  if (qualification) conditions.push(matchesQualificationFilter(qualification, today));
  if (language) conditions.push(sql`languages @> ${[{ language }]}::jsonb`);
  if (workCountry) conditions.push(sql`work_countries @> array[${workCountry}]`);
  return conditions;
}

export function searchCandidates(
  context: QueryContext,
  companyId: string,
  { cursor, ...filters }: CandidateSearchQuery,
): Promise<Page<CandidateListItem>> {
  const today = getToday(context.clock.getNow());
  const { localityId, qualification } = filters;
  const distanceKm = selectDistanceKm(LOCALITY_ID, localityId ?? null);
  const qualificationStatus: RawBuilder<CandidateListItem['qualificationStatus']> = qualification
    ? selectQualificationStatus(qualification, today)
    : sql.lit(null);

  const query = selectCandidateSummaries(context, companyId)
    .select(['createdAt', distanceKm.as('distanceKm'), qualificationStatus.as('qualificationStatus')])
    // An application gives access to a hidden profile, and does not list it in search.
    .where(isVisibleInSearch(companyId))
    .where((builder) => builder.and(buildConditions(filters, today)));

  return fetchPage(query, {
    cursor,
    sortColumns: ['tradespersonProfiles.createdAt', 'tradespersonProfiles.userId'],
    getSortKey: (candidate) => [candidate.createdAt, candidate.id],
  });
}
