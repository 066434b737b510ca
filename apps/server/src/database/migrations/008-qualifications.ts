import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table qualifications (
      user_id uuid not null references tradesperson_profiles on delete cascade,
      code text not null,
      valid_until date,
      scope_text text,
      document_id uuid,
      primary key (user_id, code) include (valid_until),
      foreign key (user_id, document_id) references documents (user_id, id) on delete set null (document_id)
    );
    create index qualifications_code_index on qualifications (code, user_id) include (valid_until);
    create index qualifications_document_index on qualifications (document_id) where document_id is not null;
    create index qualifications_expiry_index on qualifications (valid_until) where valid_until is not null;

    create table expiry_reminders (
      user_id uuid not null references tradesperson_profiles on delete cascade,
      data jsonb not null,
      valid_until date not null,
      notice_day_count integer not null,
      primary key (user_id, data, valid_until, notice_day_count)
    );
  `.execute(database);
}
