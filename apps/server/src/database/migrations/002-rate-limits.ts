import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table rate_limit_counters (
      name text not null,
      subject text not null,
      used_count integer not null,
      window_ends_at timestamptz(3) not null,
      primary key (subject, name)
    );
  `.execute(database);
}
