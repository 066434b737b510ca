import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table offers add column locality_position point, add column search_vector tsvector not null default '';
    -- A search reads the vectors of thousands of rows, so they stay in the row, uncompressed, whenever they fit.
    alter table offers alter column search_vector set storage main, set (toast_tuple_target = 8160);

    create index offers_open_index on offers (published_at, id) where status = 'open';
    create index offers_open_trade_index on offers (trade, published_at, id) where status = 'open';
    create index offers_open_region_index on offers (region, published_at, id) where status = 'open';
    create index offers_open_region_trade_index on offers (region, trade, published_at, id) where status = 'open';
    create index offers_open_city_index on offers (city_key, published_at, id) where status = 'open';
    -- The planner intersects two partial indexes only if their predicates differ, so this predicate is reworded.
    create index offers_open_position_index on offers using gist (locality_position) where closed_at is null;
    -- With fastupdate, every search would scan the list of pending entries.
    create index offers_open_search_index on offers using gin (search_vector) with (fastupdate = off)
      where status = 'open';
  `.execute(database);
}
