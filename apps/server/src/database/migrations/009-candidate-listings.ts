import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table candidate_listings (
      id uuid primary key references tradesperson_profiles on delete cascade,
      listed_at timestamptz(3) not null,
      latitude double precision,
      longitude double precision,
      is_visible boolean not null,
      search_vector tsvector not null
    )
    -- Free space lets most edited rows stay on their page, beside the other rows of its time window.
    with (fillfactor = 90);
    -- The planner never sees a search's query, so statistics of the vectors would go unused.
    alter table candidate_listings alter column search_vector set statistics 0;
    create index candidate_listings_time_index on candidate_listings (listed_at);
    -- With fastupdate, every search would scan the list of pending entries.
    create index candidate_listings_search_index on candidate_listings using gin (search_vector) with (fastupdate = off);
  `.execute(database);
}
