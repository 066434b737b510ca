import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table company_profiles (
      user_id uuid primary key references users,
      name text not null,
      tax_id text,
      description text not null,
      region text not null,
      city text not null,
      locality_id integer references localities,
      logo_key text,
      contact_email text not null,
      contact_phone text,
      verified_at timestamptz(3)
    );
    create unique index company_profiles_logo_index on company_profiles (logo_key) where logo_key is not null;
  `.execute(database);
}
