import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table job_alerts (
      id uuid primary key,
      user_id uuid not null references users,
      active boolean not null,
      created_at timestamptz(3) not null,
      filters jsonb not null,
      filters_hash text not null,
      search_query tsquery not null,
      locality_id integer references localities,
      radius_km double precision,
      min_hourly_pay integer,
      trades text[] not null,
      regions text[] not null,
      unique (user_id, filters_hash),
      check ((locality_id is null) = (radius_km is null))
    );
    create index job_alerts_scope_index on job_alerts using gin (trades, regions) with (fastupdate = off) where active;

    -- One offer matches thousands of alerts. An array records them many times faster than a row for each.
    create table job_alert_matches (
      offer_id uuid primary key references offers,
      job_alert_ids uuid[] not null
    );
  `.execute(database);
}
