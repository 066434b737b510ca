import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table messages (
      id uuid primary key,
      application_id uuid not null references applications,
      sender_id uuid not null references users,
      text text,
      template text,
      parameters jsonb,
      created_at timestamptz(3) not null,
      read_at timestamptz(3),
      check ((text is null) <> (template is null)),
      check ((template is null) = (parameters is null))
    );
    create index messages_application_index on messages (application_id, created_at, id);
    create index messages_unread_index on messages (application_id, sender_id) where read_at is null;
    create index messages_sender_index on messages (sender_id);
  `.execute(database);
}
