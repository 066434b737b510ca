import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table saved_candidates (
      company_id uuid not null references users,
      tradesperson_id uuid not null references tradesperson_profiles on delete cascade,
      saved_at timestamptz(3) not null,
      primary key (tradesperson_id, company_id)
    );
    create index saved_candidates_company_index on saved_candidates (company_id, saved_at, tradesperson_id);
  `.execute(database);
}
