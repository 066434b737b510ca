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
      locality_id integer references localities,
      pay jsonb,
      pay_text text,
      work_conditions jsonb not null,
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
    create index offers_company_index on offers (company_id, published_at, id);
    create index offers_company_status_index on offers (company_id, status, published_at, id);
    create index offers_expiry_index on offers (expires_at) where status = 'open';
    create index offers_expiry_reminder_index on offers (expires_at) where status = 'open' and expiry_reminded_at is null;

    create index offers_open_index on offers (published_at, id) where status = 'open';
    create index offers_open_trade_index on offers (trade, published_at, id) where status = 'open';
    create index offers_open_region_index on offers (region, published_at, id) where status = 'open';
    create index offers_open_region_trade_index on offers (region, trade, published_at, id) where status = 'open';

    create table offer_listings (
      id uuid primary key references offers,
      listed_at timestamptz(3) not null,
      latitude double precision,
      longitude double precision,
      max_hourly_pay integer,
      search_vector tsvector not null
    )
    -- Free space lets most edited rows stay on their page, beside the other rows of its time window.
    with (fillfactor = 90);
    -- A search reads only the vectors' index. Those over 2 kB go out of line, so a page holds more listings.
    alter table offer_listings alter column search_vector set storage external;
    -- The planner never sees a search's query, so statistics of the vectors would go unused.
    alter table offer_listings alter column search_vector set statistics 0;
    create index offer_listings_time_index on offer_listings (listed_at);
    -- An offer has hundreds of lexemes, which the pending list inserts in bulk. Every search scans it, so it is short.
    create index offer_listings_search_index on offer_listings using gin (search_vector)
      with (gin_pending_list_limit = 64);
  `.execute(database);
}
