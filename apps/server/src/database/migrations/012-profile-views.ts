import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table profile_views (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references users,
      tradesperson_id uuid not null references tradesperson_profiles on delete cascade,
      resource text not null check (resource in ('profile', 'cv', 'document')),
      -- Not a foreign key: the record outlives the document.
      document_id uuid check ((document_id is not null) = (resource = 'document')),
      is_from_search boolean not null,
      view_date date not null,
      viewed_at timestamptz(3) not null,
      unique nulls not distinct (company_id, view_date, tradesperson_id, resource, document_id)
    );
    create index profile_views_tradesperson_index on profile_views (tradesperson_id, viewed_at, id);
    create index profile_views_expiry_index on profile_views (viewed_at);
  `.execute(database);
}
