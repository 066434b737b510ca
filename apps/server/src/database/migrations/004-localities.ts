import { type Kysely, sql } from 'kysely';
import { getLocalityKeys } from '../../features/localities/get-locality-keys.ts';
import { readLocalities } from '../../features/localities/read-localities.ts';

const MIN_TOWN_POPULATION = 10_000;

async function createTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table localities (
      id integer primary key,
      name text not null,
      region text not null,
      latitude double precision not null,
      longitude double precision not null,
      population integer not null,
      nearby_town text
    );
    create index localities_position_index on localities (latitude, longitude, id);

    create table locality_keys (
      -- The "C" collation makes the keys with one prefix a contiguous index range.
      key text collate "C" not null,
      locality_id integer not null references localities,
      is_name boolean not null,
      population integer not null,
      primary key (key, locality_id)
    );
  `.execute(database);
}

/**
 * The keys must agree with the current `normalizeSearchText`, so this step imports application code.
 * A change to that code or to localities.tsv needs a new migration that updates existing databases.
 */
async function insertLocalities(database: Kysely<unknown>): Promise<void> {
  const localities = await readLocalities();
  const keys = localities.flatMap(({ id, name, exonyms, population }) =>
    getLocalityKeys(name, exonyms).map(({ key, isName }) => ({ key, locality_id: id, is_name: isName, population })),
  );
  await sql`
    insert into localities select * from json_populate_recordset(null::localities, ${localities}::json)
  `.execute(database);
  await sql`
    insert into locality_keys select * from json_populate_recordset(null::locality_keys, ${keys}::json) order by key
  `.execute(database);
}

/** Sets `nearby_town` of the localities that share their name and region with another. */
async function setNearbyTowns(database: Kysely<unknown>): Promise<void> {
  await sql`
    with towns as materialized (select * from localities where population >= ${sql.lit(MIN_TOWN_POPULATION)})
    update localities as origin
    set nearby_town = (
      select name from towns
      where name <> origin.name
      -- The haversine of the central angle, which grows with the distance.
      order by sin(radians(latitude - origin.latitude) / 2) ^ 2
        + cos(radians(origin.latitude)) * cos(radians(latitude)) * sin(radians(longitude - origin.longitude) / 2) ^ 2
      limit 1
    )
    where (name, region) in (select name, region from localities group by name, region having count(*) > 1)
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTables(database);
  await insertLocalities(database);
  await setNearbyTowns(database);
  await sql`analyze localities, locality_keys`.execute(database);
}
