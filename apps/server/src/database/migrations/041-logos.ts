import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create unique index company_profiles_logo_index on company_profiles (logo_key) where logo_key is not null;
  `.execute(database);
}
