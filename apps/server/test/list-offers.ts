import { stringify } from 'node:querystring';
import { getSuccessBody } from './factories/get-success-body.ts';

/** Returns the items of every page of `GET /offers` with `filters`. */
export async function listAllOffers(client, filters = {}, cursor?) {
  const page = await getSuccessBody(client.get(`/offers?${stringify({ ...filters, ...(cursor && { cursor }) })}`));
  return page.nextCursor ? [...page.items, ...(await listAllOffers(client, filters, page.nextCursor))] : page.items;
}

export async function listOfferIds(client, filters = {}) {
  const offers = await listAllOffers(client, filters);
  return offers.map((offer) => offer.id);
}
