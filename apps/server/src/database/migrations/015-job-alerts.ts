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
      search_query tsquery,
      locality_id integer references localities,
      radius_km double precision,
      min_hourly_pay integer,
      trades text[] not null,
      regions text[] not null,
      unique (user_id, filters_hash),
      check ((locality_id is null) = (radius_km is null))
    );
    create index job_alerts_scope_index on job_alerts using gin (trades, regions) with (fastupdate = off) where active;

    -- One offer inserts thousands of rows at once, and foreign key checks would triple the time that takes.
    -- A row of a deleted alert identifies no user, and the task purge_job_alert_matches deletes it.
    create table job_alert_matches (
      offer_id uuid not null,
      job_alert_id uuid not null,
      primary key (offer_id, job_alert_id)
    );
  `.execute(database);
}
