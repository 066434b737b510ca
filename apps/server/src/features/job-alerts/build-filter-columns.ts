import { hash } from 'node:crypto';
import { type OfferFilters, removeEmptyFilters } from '@fach/domain/offer-search/offer-filters';
import { getRegionCountry, REGIONS } from '@fach/domain/regions/regions';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { joinConditions } from '../listings/lexemes.ts';
import { isWithinRadius } from '../localities/locality-distance.ts';
import { requireLocality } from '../localities/locality-queries.ts';
import { listOfferConditions } from '../offer-search/offer-lexemes.ts';
import type { JobAlertFilterColumns } from './job-alert-tables.ts';

export const WILDCARD = '*';

async function listMatchableRegions(database: Database, filters: OfferFilters): Promise<string[]> {
  const { region, country, localityId, radiusKm } = filters;
  if (region) {
    return [region];
  }
  if (localityId !== undefined && radiusKm !== undefined) {
    const rows = await database
      .selectFrom('localities')
      .select('region')
      .distinct()
      .where(isWithinRadius(sql.ref('localities.id'), { localityId, radiusKm }))
      .execute();
    return rows.map((row) => row.region);
  }
  return country ? REGIONS.map(({ code }) => code).filter((code) => getRegionCountry(code) === country) : [WILDCARD];
}

export async function buildFilterColumns(database: Database, filters: OfferFilters): Promise<JobAlertFilterColumns> {
  const { localityId = null, radiusKm = null, minHourlyPay = null, trade = [] } = filters;
  if (localityId !== null) {
    await requireLocality(database, localityId, 'filters.localityId');
  }
  const criteria = { searchQuery: joinConditions(listOfferConditions(filters)), localityId, radiusKm, minHourlyPay };
  return {
    ...criteria,
    filters: removeEmptyFilters(filters),
    filtersHash: hash('sha256', JSON.stringify(criteria), 'base64url'),
    trades: trade.length > 0 ? trade : [WILDCARD],
    regions: await listMatchableRegions(database, filters),
  };
}
