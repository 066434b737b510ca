import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table saved_offers (
      user_id uuid not null references users,
      offer_id uuid not null references offers on delete cascade,
      saved_at timestamptz(3) not null,
      primary key (user_id, offer_id)
    );
    create index saved_offers_user_index on saved_offers (user_id, saved_at, offer_id);
    create index saved_offers_offer_index on saved_offers (offer_id);
  `.execute(database);
}
