import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table blocks (
      blocker_id uuid not null references users,
      blocked_id uuid not null references users,
      -- A copy, because the block ends the blocker's access to the current name.
      blocked_name text,
      created_at timestamptz(3) not null,
      primary key (blocker_id, blocked_id),
      check (blocker_id <> blocked_id)
    );
    create index blocks_blocked_index on blocks (blocked_id, blocker_id);
  `.execute(database);
}
