import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A fan-out inserts thousands of rows at once, so the primary key also serves the inbox, and user_id has no
    -- foreign key. The task delete_orphaned_rows removes the rows inserted while their account is being deleted.
    create table notifications (
      user_id uuid not null,
      created_at timestamptz(3) not null,
      id uuid not null default gen_random_uuid(),
      type text not null generated always as (data ->> 'type') stored,
      data jsonb not null,
      application_status text,
      valid_until date,
      read_at timestamptz(3),
      is_email_pending boolean not null,
      primary key (user_id, created_at, id)
    );
    create index notifications_created_index on notifications (created_at);
    create index notifications_email_index on notifications (created_at, user_id) where is_email_pending;

    create table notification_settings (
      user_id uuid primary key references users,
      disabled_types text[] not null default '{}',
      email_digest_enabled boolean not null default true,
      last_digest_at timestamptz(3)
    );

    create table push_tokens (
      id bigint generated always as identity primary key,
      token text not null unique,
      platform text not null check (platform in ('ios', 'android')),
      user_id uuid not null references users,
      session_id uuid not null references sessions on delete cascade,
      updated_at timestamptz(3) not null
    );
    create index push_tokens_user_index on push_tokens (user_id) include (id);
    create index push_tokens_session_index on push_tokens (session_id);

    create table push_batches (
      id bigint generated always as identity primary key,
      deliveries json not null,
      attempt_count integer not null default 0
    );
    -- A batch is written once, read once and deleted, so converting it to jsonb or compressing it only costs time.
    alter table push_batches alter column deliveries set storage external;

    create table push_tickets (
      id bigint generated always as identity primary key,
      receipt_id text not null,
      delivery jsonb not null,
      attempt_count integer not null,
      created_at timestamptz(3) not null
    );
  `.execute(database);
}
