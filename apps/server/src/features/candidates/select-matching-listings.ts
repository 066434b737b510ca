import type { CandidateFilters } from '@fach/domain/candidates/candidate-filters';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import { expressionBuilder, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { isWithinRadius, selectLocalitiesWithinRadius } from '../localities/locality-distance.ts';
import { listAcceptedCodes } from '../qualifications/qualification-filter.ts';
import { getListingTerm } from './candidate-listings.ts';

/** Up to this radius, sorting all listings in the circle is faster than scanning for the newest ones. */
const MAX_SORTED_RADIUS_KM = 20;

interface ListingRow {
  userId: string;
  createdAt: string;
}

/** The conditions on the columns that the search index includes, cheapest first. */
function matchesIncludedColumns(filters: CandidateFilters): RawBuilder<boolean> {
  const { region, localityId, radiusKm = 0, qualification, language, workCountry } = filters;
  const conditions: RawBuilder<boolean>[] = [];
  if (region) conditions.push(sql`region = ${region}`);
  if (localityId && radiusKm > MAX_SORTED_RADIUS_KM) {
    conditions.push(sql`locality_id in (${selectLocalitiesWithinRadius({ localityId, radiusKm })})`);
  }
  if (qualification) conditions.push(sql`qualification_codes && ${listAcceptedCodes(qualification)}`);
  if (language) conditions.push(sql`${language} = any(language_codes)`);
  if (workCountry) conditions.push(sql`${workCountry} = any(work_countries)`);
  // `is true` keeps this order, and makes the subquery a hash look-up. As a join, it would lose the index's order.
  return sql`(${expressionBuilder().and(conditions)}) is true`;
}

/** Selects one listing for each profile that matches `filters`, newest first. Ignores availability and expiry. */
export function selectMatchingListings(
  database: Database,
  filters: CandidateFilters,
): SelectQueryBuilder<Tables, 'candidateListings', ListingRow> {
  const { city, localityId, radiusKm = 0 } = filters;
  let query = database
    .selectFrom('candidateListings')
    .select(['userId', 'createdAt'])
    .where('term', '=', getListingTerm(filters))
    .where(matchesIncludedColumns(filters));
  if (city) query = query.where('cityKey', '=', normalizeSearchText(city));
  if (localityId && radiusKm <= MAX_SORTED_RADIUS_KM) {
    query = query.where(isWithinRadius(sql.ref('localityId'), { localityId, radiusKm }));
  }
  return query.orderBy('createdAt', 'desc').orderBy('userId', 'desc');
}
