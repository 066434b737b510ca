import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table candidate_listings (
      user_id uuid not null references tradesperson_profiles on delete cascade,
      term text collate "C" not null,
      created_at timestamptz(3) not null,
      region text not null,
      city_key text not null,
      locality_id integer,
      language_codes text[] not null,
      work_countries text[] not null,
      qualification_codes text[] not null,
      primary key (user_id, term)
    )
    -- An index-only scan reads the table for every page that changed since the last vacuum.
    with (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002);

    create index candidate_listings_search_index on candidate_listings (term, created_at, user_id)
      include (region, locality_id, language_codes, work_countries, qualification_codes);
    create index candidate_listings_city_index on candidate_listings (city_key, term, created_at, user_id);
    create index candidate_listings_locality_index on candidate_listings (locality_id, term);
  `.execute(database);
}
