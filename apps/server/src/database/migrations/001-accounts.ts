import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      -- A row without an address stands in for a deleted account in the other party's records.
      email text unique,
      role text check (role in ('tradesperson', 'company')),
      locale text not null check (locale in ('pl', 'de', 'en')),
      analytics_consent boolean not null default false,
      disclaimer_accepted_at timestamptz(3),
      created_at timestamptz(3) not null,
      suspended_at timestamptz(3),
      deleted_at timestamptz(3),
      check ((email is null) = (deleted_at is not null))
    );
    create index users_suspended_index on users (id) where suspended_at is not null;

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users,
      expires_at timestamptz(3) not null
    );
    create index sessions_user_index on sessions (user_id);

    create table sign_in_challenges (
      id uuid primary key,
      email text not null,
      client_address text not null,
      locale text not null,
      code_hash bytea not null,
      code_length integer not null,
      failed_attempt_count integer not null default 0,
      created_at timestamptz(3) not null,
      expires_at timestamptz(3) not null,
      used_at timestamptz(3)
    );
    create index sign_in_challenges_email_index on sign_in_challenges (email);
    create index sign_in_challenges_client_index on sign_in_challenges (client_address, created_at);
  `.execute(database);
}
