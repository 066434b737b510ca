import { type Kysely, sql } from 'kysely';
import { DISTANCE_KM } from '../../features/localities/locality-distance.ts';

const MIN_TOWN_POPULATION = 10_000;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table localities add column nearby_town text;

    with towns as materialized (select * from localities where population >= ${sql.lit(MIN_TOWN_POPULATION)})
    update localities as origin
    set nearby_town = (
      select name from towns as destination where name <> origin.name order by ${DISTANCE_KM} limit 1
    )
    where (name, region) in (select name, region from localities group by name, region having count(*) > 1);
  `.execute(database);
}
