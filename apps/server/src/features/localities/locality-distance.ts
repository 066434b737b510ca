import type { Coordinates } from '@fach/domain/localities/locality-schemas';
import type { RadiusFilter } from '@fach/domain/localities/radius-filter';
import { type Expression, type RawBuilder, sql } from 'kysely';

const EARTH_RADIUS_KM = sql.lit(6371);
/**
 * Less than the length of one degree anywhere south of 56° N, so a bounding box contains its whole circle.
 * The grid cells of the listings depend on it, so a change needs a migration that rebuilds them.
 */
export const MIN_KM_PER_DEGREE = { latitude: 111, longitude: 62 };

type LocalityId = Expression<number | null> | number | null;

type SqlCoordinates = Record<keyof Coordinates, Expression<number> | number>;

/** The haversine formula. */
export function calculateDistanceKm(origin: SqlCoordinates, destination: SqlCoordinates): RawBuilder<number> {
  return sql`(2 * ${EARTH_RADIUS_KM} * asin(sqrt(
    sin(radians(${destination.latitude} - ${origin.latitude}) / 2) ^ 2
    + cos(radians(${origin.latitude})) * cos(radians(${destination.latitude}))
      * sin(radians(${destination.longitude} - ${origin.longitude}) / 2) ^ 2
  )))`;
}

/** The distance between the rows `origin` and `destination` of the enclosing query. */
export const DISTANCE_KM = calculateDistanceKm(
  { latitude: sql`origin.latitude`, longitude: sql`origin.longitude` },
  { latitude: sql`destination.latitude`, longitude: sql`destination.longitude` },
);

/** Selects the distance in whole kilometres, or null if either id is null. */
export function selectDistanceKm(localityId: LocalityId, originLocalityId: LocalityId): RawBuilder<number | null> {
  return sql`(
    select round(${DISTANCE_KM})::integer
    from localities as origin, localities as destination
    where origin.id = ${originLocalityId} and destination.id = ${localityId}
  )`;
}

/** The localities in the circle are listed once per statement, so an index on `localityId` can serve the condition. */
export function isWithinRadius(
  localityId: Expression<number | null>,
  { localityId: originLocalityId, radiusKm }: Required<RadiusFilter>,
): RawBuilder<boolean> {
  const latitudeDelta = radiusKm / MIN_KM_PER_DEGREE.latitude;
  const longitudeDelta = radiusKm / MIN_KM_PER_DEGREE.longitude;
  return sql`${localityId} = any(array(
    select destination.id
    from localities as origin, localities as destination
    where origin.id = ${originLocalityId}
      and destination.latitude between origin.latitude - ${latitudeDelta} and origin.latitude + ${latitudeDelta}
      and destination.longitude between origin.longitude - ${longitudeDelta} and origin.longitude + ${longitudeDelta}
      and ${DISTANCE_KM} <= ${radiusKm}
  ))`;
}
