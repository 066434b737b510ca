import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table documents (
      id uuid primary key,
      user_id uuid not null references tradesperson_profiles on delete cascade,
      kind text not null check (kind in ('certificate', 'licence', 'diploma', 'other')),
      title text not null,
      valid_until date,
      requires_application boolean not null,
      file_key text not null unique,
      thumbnail_key text unique,
      mime_type text not null,
      size_bytes integer not null,
      uploaded_at timestamptz(3) not null,
      -- The target of foreign keys that require a document of the same user.
      unique (user_id, id)
    );
    create index documents_valid_until_index on documents (valid_until) where valid_until is not null;

    create table cv_files (
      user_id uuid primary key references tradesperson_profiles on delete cascade,
      file_key text not null unique,
      locale text not null,
      content_hash text not null,
      requires_application boolean not null default false,
      generated_at timestamptz(3) not null
    );
  `.execute(database);
}
