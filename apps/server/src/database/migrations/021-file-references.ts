import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Every column that holds a file key must appear here: the worker deletes the files that this view lacks.
    create view file_references as
      select file_key from documents
      union all select thumbnail_key from documents
      union all select file_key from cv_files
      union all select file_key from attached_cvs
      union all select logo_key from company_profiles;
  `.execute(database);
}
