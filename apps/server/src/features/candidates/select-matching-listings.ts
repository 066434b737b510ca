import type { CandidateFilters } from '@fach/domain/candidates/candidate-filters';
import type { RadiusFilter } from '@fach/domain/localities/radius-filter';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import { expressionBuilder, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { isWithinRadius, selectLocalitiesWithinRadius } from '../localities/locality-distance.ts';
import { listAcceptedCodes } from '../qualifications/qualification-filter.ts';
import { getListingTerm } from './candidate-listings.ts';

const MAX_SPARSE_POPULATION = 1_000_000;
/** A larger circle usually exceeds MAX_SPARSE_POPULATION, so its population is not queried. */
const MAX_SPARSE_RADIUS_KM = 50;

interface ListingRow {
  userId: string;
  createdAt: string;
}

/** In a sparse circle, sorting all listings is faster than scanning the whole term for the newest ones. */
export async function hasSparseCircle(database: Database, { localityId, radiusKm }: RadiusFilter): Promise<boolean> {
  if (localityId === undefined || radiusKm === undefined || radiusKm > MAX_SPARSE_RADIUS_KM) {
    return false;
  }
  const { population } = await database
    .selectFrom('localities')
    .select(sql<number>`sum(population)::integer`.as('population'))
    .where(isWithinRadius(sql.ref('localities.id'), { localityId, radiusKm }))
    .executeTakeFirstOrThrow();
  return population <= MAX_SPARSE_POPULATION;
}

/** The conditions on the columns that the search index includes, cheapest first. */
function matchesIncludedColumns(filters: CandidateFilters, isCircleSparse: boolean): RawBuilder<boolean> {
  const { region, localityId, radiusKm = 0, qualification, language, workCountry } = filters;
  const conditions: RawBuilder<boolean>[] = [];
  if (region) conditions.push(sql`region = ${region}`);
  if (localityId && !isCircleSparse) {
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
  isCircleSparse: boolean,
): SelectQueryBuilder<Tables, 'candidateListings', ListingRow> {
  const { city, localityId, radiusKm = 0 } = filters;
  let query = database
    .selectFrom('candidateListings')
    .select(['userId', 'createdAt'])
    .where('term', '=', getListingTerm(filters))
    .where(matchesIncludedColumns(filters, isCircleSparse));
  if (city) query = query.where('cityKey', '=', normalizeSearchText(city));
  if (localityId && isCircleSparse) {
    query = query.where(isWithinRadius(sql.ref('localityId'), { localityId, radiusKm }));
  }
  return query.orderBy('createdAt', 'desc').orderBy('userId', 'desc');
}
