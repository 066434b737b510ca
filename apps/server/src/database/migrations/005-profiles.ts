import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table tradesperson_profiles (
      user_id uuid primary key references users,
      display_name text,
      headline text not null default '',
      trades text[] not null default '{}',
      skills text[] not null default '{}',
      region text,
      city text,
      locality_id integer references localities,
      availability text check (availability in ('available_now', 'available_from', 'not_available')),
      available_from date,
      phone text,
      languages jsonb not null default '[]',
      work_countries text[] not null default '{}',
      visible_in_search boolean not null default false,
      verified_companies_only boolean not null default false,
      is_complete boolean not null default false,
      created_at timestamptz(3) not null,
      check ((availability is not distinct from 'available_from') = (available_from is not null))
    );
  `.execute(database);
}
