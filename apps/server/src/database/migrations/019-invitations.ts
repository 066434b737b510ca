import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table invitations (
      id uuid primary key,
      offer_id uuid not null references offers,
      company_id uuid not null references users,
      candidate_id uuid not null references users,
      created_at timestamptz(3) not null,
      declined_at timestamptz(3),
      unique (offer_id, candidate_id)
    );
    create index invitations_company_index on invitations (company_id, created_at, id);
    create index invitations_candidate_index on invitations (candidate_id, created_at, id);
  `.execute(database);
}
