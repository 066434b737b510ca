import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table worker_heartbeats (
      pool_id text primary key,
      recorded_at timestamptz(3) not null
    );
  `.execute(database);
}
