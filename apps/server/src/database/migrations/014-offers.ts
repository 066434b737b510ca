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
      locality_position point,
      search_vector tsvector not null default '',
      check ((status = 'closed') = (closed_at is not null)),
      check (removed_at is null or status = 'closed')
    );
    -- A search reads the vectors of thousands of rows, so they stay in the row, uncompressed, whenever they fit.
    alter table offers alter column search_vector set storage main, set (toast_tuple_target = 8160);

    create index offers_company_index on offers (company_id, status, published_at, id);
    create index offers_expiry_index on offers (expires_at) where status = 'open';
    create index offers_expiry_reminder_index on offers (expires_at) where status = 'open' and expiry_reminded_at is null;

    create index offers_open_index on offers (published_at, id)
      include (locality_position) where status = 'open';
    create index offers_open_trade_index on offers (trade, published_at, id)
      include (locality_position) where status = 'open';
    create index offers_open_region_index on offers (region, published_at, id)
      include (locality_position) where status = 'open';
    create index offers_open_region_trade_index on offers (region, trade, published_at, id)
      include (locality_position) where status = 'open';
    create index offers_open_city_index on offers (city_key, published_at, id)
      include (locality_position) where status = 'open';
    -- The planner intersects two partial indexes only if their predicates differ, so this predicate is reworded.
    create index offers_open_position_index on offers using gist (locality_position) where closed_at is null;
    -- With fastupdate, every search would scan the list of pending entries.
    create index offers_open_search_index on offers using gin (search_vector) with (fastupdate = off)
      where status = 'open';
  `.execute(database);
}
