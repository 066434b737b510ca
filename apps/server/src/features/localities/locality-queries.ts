import type { Coordinates, Locality } from '@fach/domain/localities/locality-schemas';
import { PAGE_SIZE } from '@fach/domain/pagination/page-schemas';
import { normalizeSearchText } from '@fach/domain/text/normalize-search-text';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import { createFieldError, createNotFoundError } from '../../http/api-error.ts';
import { DISTANCE_KM } from './locality-distance.ts';

const LOCALITY_COLUMNS = ['id', 'name', 'region'] as const;
const LAST_CODE_POINT = '\u{10FFFF}';
/** A position farther than this from every locality is outside the three countries. */
const MAX_NEAREST_DISTANCE_KM = 50;
const MAX_NEAREST_LATITUDE_DELTA = 0.5;

/** Returns the localities that start with `searchText`: exact names first, then larger populations. */
export async function searchLocalities(database: Database, searchText: string): Promise<Locality[]> {
  const prefix = normalizeSearchText(searchText);
  if (prefix === '') {
    return [];
  }
  const matches = database
    .selectFrom('localityKeys')
    .select(['localityId', 'population', sql<boolean>`bool_or(is_name and key = ${prefix})`.as('isExact')])
    .where('key', '>=', prefix)
    .where('key', '<', prefix + LAST_CODE_POINT)
    .groupBy(['localityId', 'population'])
    .orderBy(sql`is_exact desc, population desc, locality_id`)
    .limit(sql.lit(PAGE_SIZE));

  const localities = await database
    .selectFrom(matches.as('matches'))
    .innerJoin('localities', 'localities.id', 'matches.localityId')
    .select([...LOCALITY_COLUMNS, 'nearbyTown'])
    .orderBy(sql`is_exact desc, matches.population desc, locality_id`)
    .execute();
  return localities.map((locality) => ({ ...locality, nearbyTown: locality.nearbyTown ?? undefined }));
}

/** Returns the nearest locality as a list, which is empty for a position outside the three countries. */
export function listNearestLocality(database: Database, { latitude, longitude }: Coordinates): Promise<Locality[]> {
  const origin = sql`(select ${latitude}::double precision as latitude, ${longitude}::double precision as longitude)`;
  return database
    .selectFrom(['localities as destination', origin.as('origin')])
    .select(LOCALITY_COLUMNS)
    .where('destination.latitude', '>=', latitude - MAX_NEAREST_LATITUDE_DELTA)
    .where('destination.latitude', '<=', latitude + MAX_NEAREST_LATITUDE_DELTA)
    .where(DISTANCE_KM, '<=', MAX_NEAREST_DISTANCE_KM)
    .orderBy(DISTANCE_KM)
    .limit(sql.lit(1))
    .execute();
}

export function getLocality(database: Database, localityId: number): Promise<Locality> {
  return database
    .selectFrom('localities')
    .select(LOCALITY_COLUMNS)
    .where('id', '=', localityId)
    .executeTakeFirstOrThrow(() => createNotFoundError('locality', String(localityId)));
}

/** Returns the locality's coordinates, or throws the field error `unknown_locality` at `fieldPath`. */
export function requireLocality(
  database: Database,
  localityId: number,
  fieldPath = 'localityId',
): Promise<Coordinates> {
  return database
    .selectFrom('localities')
    .select(['latitude', 'longitude'])
    .where('id', '=', localityId)
    .executeTakeFirstOrThrow(() => createFieldError(fieldPath, 'unknown_locality'));
}
