import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table attached_cvs (
      application_id uuid primary key references applications on delete cascade,
      -- Not a copy: the row shares the stored file with cv_files and with other applications.
      file_key text not null,
      locale text not null,
      generated_at timestamptz(3) not null
    );
    create index attached_cvs_file_index on attached_cvs (file_key);
  `.execute(database);
}
