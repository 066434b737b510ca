import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table offers (
      id uuid primary key,
      company_id uuid not null references users,
      title text not null,
      trade text not null,
      type text not null check (type in ('job', 'contract')),
      description text not null,
      requirements text not null,
      region text not null,
      city text not null,
      city_key text not null,
      pay_text text,
      start_date date,
      status text not null check (status in ('open', 'closed')),
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null,
      published_at timestamptz(3) not null,
      closed_at timestamptz(3),
      check ((status = 'closed') = (closed_at is not null))
    );
    create index offers_company_index on offers (company_id, status, published_at, id);
  `.execute(database);
}
