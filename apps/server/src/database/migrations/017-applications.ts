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
      company_note text,
      status text not null check (status in ('submitted', 'shortlisted', 'accepted', 'rejected', 'withdrawn')),
      rejection_reason text check (rejection_reason is null or status = 'rejected'),
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null,
      opened_at timestamptz(3),
      responded_at timestamptz(3),
      unique (tradesperson_id, offer_id)
    );
    -- The applicant list also filters by company_id. Without it here, the planner combines two indexes and sorts.
    create index applications_offer_index on applications (offer_id, company_id, created_at, id);
    create index applications_offer_status_index on applications (offer_id, status, company_id, created_at, id);
    create index applications_tradesperson_index on applications (tradesperson_id, created_at, id);
    create index applications_company_index on applications (company_id, created_at, id) include (status, responded_at);
    create index applications_access_index on applications (tradesperson_id, company_id);
    create index applications_unanswered_index on applications (created_at) include (company_id)
      where status = 'submitted' and responded_at is null;

    create table application_events (
      id bigint generated always as identity primary key,
      application_id uuid not null references applications,
      from_status text,
      to_status text not null,
      created_at timestamptz(3) not null,
      -- No transition returns to an earlier status.
      unique (application_id, to_status)
    );

    create table application_reminders (
      company_id uuid primary key references users,
      reminded_at timestamptz(3) not null
    );
  `.execute(database);
}
