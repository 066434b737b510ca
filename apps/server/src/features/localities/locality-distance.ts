import type { RadiusFilter } from '@fach/domain/localities/radius-filter';
import { type Expression, type RawBuilder, sql } from 'kysely';

const EARTH_RADIUS_KM = sql.lit(6371);
/** Less than the length of one degree anywhere south of 56° N, so a bounding box contains its whole circle. */
const MIN_KM_PER_DEGREE = { latitude: sql.lit(111), longitude: sql.lit(62) };

type LocalityId = Expression<number | null> | number | null;

/** The haversine distance between the rows `origin` and `destination`, which have `latitude` and `longitude`. */
export const DISTANCE_KM = sql<number>`(2 * ${EARTH_RADIUS_KM} * asin(least(1, sqrt(
  sin(radians(destination.latitude - origin.latitude) / 2) ^ 2
  + cos(radians(origin.latitude)) * cos(radians(destination.latitude))
    * sin(radians(destination.longitude - origin.longitude) / 2) ^ 2
))))`;

/** Selects the distance in whole kilometres, or null if either id is null. */
export function selectDistanceKm(localityId: LocalityId, originLocalityId: LocalityId): RawBuilder<number | null> {
  return sql`(
    select round(${DISTANCE_KM})::integer
    from localities as origin, localities as destination
    where origin.id = ${originLocalityId} and destination.id = ${localityId}
  )`;
}

/** A subquery, without parentheses, that selects the ids of the localities in `circle`. */
export function selectLocalitiesWithinRadius(circle: Required<RadiusFilter>): RawBuilder<number> {
  const radiusKm = sql`${circle.radiusKm}::double precision`;
  const latitudeDelta = sql`${radiusKm} / ${MIN_KM_PER_DEGREE.latitude}`;
  const longitudeDelta = sql`${radiusKm} / ${MIN_KM_PER_DEGREE.longitude}`;
  return sql`
    select destination.id
    from localities as origin, localities as destination
    where origin.id = ${circle.localityId}
      and destination.latitude between origin.latitude - ${latitudeDelta} and origin.latitude + ${latitudeDelta}
      and destination.longitude between origin.longitude - ${longitudeDelta} and origin.longitude + ${longitudeDelta}
      and ${DISTANCE_KM} <= ${radiusKm}
  `;
}

/** The localities in the circle are listed once per statement, so an index on `localityId` can serve the condition. */
export function isWithinRadius(
  localityId: Expression<number | null>,
  circle: Required<RadiusFilter>,
): RawBuilder<boolean> {
  return sql`${localityId} = any(array(${selectLocalitiesWithinRadius(circle)}))`;
}
