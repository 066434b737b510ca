import { type Kysely, sql } from 'kysely';
import { getLocalityKeys } from '../../features/localities/get-locality-keys.ts';
import { readLocalities } from '../../features/localities/read-localities.ts';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table localities (
      id integer primary key,
      name text not null,
      region text not null,
      latitude double precision not null,
      longitude double precision not null,
      population integer not null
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
  await sql`analyze localities, locality_keys`.execute(database);
}
