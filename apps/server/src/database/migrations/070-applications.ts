import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table applications (
      id uuid primary key default gen_random_uuid(),
      offer_id uuid not null references offers,
      -- A copy of offers.company_id, so that an access check reads one index.
      company_id uuid not null references users,
      tradesperson_id uuid not null references users,
      cover_note text,
      status text not null check (status in ('submitted', 'shortlisted', 'accepted', 'rejected', 'withdrawn')),
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null,
      unique (tradesperson_id, offer_id)
    );
    create index applications_offer_index on applications (offer_id, created_at, id) include (status);
    create index applications_tradesperson_index on applications (tradesperson_id, created_at, id);
    create index applications_company_index on applications (company_id, created_at, id);
    create index applications_access_index on applications (tradesperson_id, company_id);

    create table application_events (
      id bigint generated always as identity primary key,
      application_id uuid not null references applications,
      from_status text,
      to_status text not null,
      created_at timestamptz(3) not null,
      -- No transition returns to an earlier status.
      unique (application_id, to_status)
    );
  `.execute(database);
}
