import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create index offers_open_index on offers (published_at, id) where status = 'open';
    create index offers_open_trade_index on offers (trade, published_at, id) where status = 'open';
    create index offers_open_region_index on offers (region, published_at, id) where status = 'open';
    create index offers_open_region_trade_index on offers (region, trade, published_at, id) where status = 'open';
    create index offers_open_city_index on offers (city_key, published_at, id) where status = 'open';
  `.execute(database);
}
