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
      locality_id integer references localities,
      pay jsonb,
      pay_text text,
      max_hourly_pay integer,
      pay_currency text generated always as (pay ->> 'currency') stored,
      pay_basis text generated always as (pay ->> 'basis') stored,
      work_conditions jsonb not null,
      contract_form text generated always as (work_conditions ->> 'contractForm') stored,
      accommodation text generated always as (work_conditions ->> 'accommodation') stored,
      required_qualifications text[] not null,
      required_languages jsonb not null,
      start_date date,
      status text not null check (status in ('open', 'closed')),
      created_at timestamptz(3) not null,
      updated_at timestamptz(3) not null,
      published_at timestamptz(3) not null,
      closed_at timestamptz(3),
      expires_at timestamptz(3) not null,
      expiry_reminded_at timestamptz(3),
      removed_at timestamptz(3),
      check ((status = 'closed') = (closed_at is not null)),
      check (removed_at is null or status = 'closed')
    );
    create index offers_company_index on offers (company_id, status, published_at, id);
    create index offers_expiry_index on offers (expires_at) where status = 'open';
    create index offers_expiry_reminder_index on offers (expires_at) where status = 'open' and expiry_reminded_at is null;
  `.execute(database);
}
