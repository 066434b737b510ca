import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table experience_entries (
      id uuid primary key,
      user_id uuid not null references tradesperson_profiles on delete cascade,
      role text not null,
      employer text not null,
      trade text,
      description text not null,
      start_date date not null,
      end_date date check (end_date >= start_date),
      created_at timestamptz(3) not null
    );
    create index experience_entries_user_index on experience_entries (user_id) include (start_date, end_date);

    create table education_entries (
      id uuid primary key,
      user_id uuid not null references tradesperson_profiles on delete cascade,
      school text not null,
      qualification text not null,
      start_date date not null,
      end_date date check (end_date >= start_date),
      created_at timestamptz(3) not null
    );
    create index education_entries_user_index on education_entries (user_id);
  `.execute(database);
}
