import { randomUUID } from 'node:crypto';
import { indexOffer } from '../../src/features/offer-search/index-offers.ts';

const INSERT_BATCH_SIZE = 1000;

/** Inserts one copy of the offer for each set of columns in `overrides`, past the API's daily limit. Returns the rows. */
export async function copyOffer(server, offer, overrides) {
  const { accommodation, ...writableColumns } = await server.database
    .selectFrom('offers')
    .selectAll()
    .where('id', '=', offer.id)
    .executeTakeFirstOrThrow();
  const rows = overrides.map((columns) => ({ ...writableColumns, id: randomUUID(), ...columns }));
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    await server.database
      .insertInto('offers')
      .values(rows.slice(index, index + INSERT_BATCH_SIZE))
      .execute();
  }
  return rows;
}

/** Like `copyOffer`, and makes the copies searchable. */
export async function copyAndIndexOffer(server, offer, overrides) {
  const rows = await copyOffer(server, offer, overrides);
  for (const { id } of rows) {
    await indexOffer(server.database, id);
  }
  return rows;
}
