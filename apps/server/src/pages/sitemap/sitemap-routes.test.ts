import { expect, it } from 'vitest';
import { copyOffer } from '../../../test/factories/copy-offer.ts';
import { removeOffer, suspendUser } from '../../../test/factories/moderation-factories.ts';
import { createOffer } from '../../../test/factories/offer-factories.ts';
import { setUpTestServer } from '../../../test/set-up-test-server.ts';
import { OFFERS_PER_SITEMAP } from './sitemap-queries.ts';

const server = await setUpTestServer();

async function readSitemap(url = '/sitemap.xml') {
  const { body } = await server.createClient().get(url);
  const urls = [...body.matchAll(/<loc>(.*?)<\/loc>/g)].map((match) => match[1].replaceAll('&amp;', '&'));
  return { rootName: /^<\?xml .*\?>\n<(\w+)/.exec(body)[1], urls };
}

it('lists only the offers that a visitor can open', async () => {
  const openOffer = await createOffer(server);
  await createOffer(server, { status: 'closed' });
  await removeOffer(server, await createOffer(server));
  await suspendUser(server, (await createOffer(server)).company);

  expect(await readSitemap()).toEqual({ rootName: 'urlset', urls: [`${server.url}/jobs/${openOffer.id}`] });
});

it('becomes an index whose sitemaps list each offer once', async () => {
  // The copies share one publishedAt, so only the id separates two ranges.
  await copyOffer(server, await createOffer(server), Array(2 * OFFERS_PER_SITEMAP).fill({}));

  const index = await readSitemap();
  const sitemaps = await Promise.all(index.urls.map((url) => readSitemap(url)));

  expect(index.rootName).toBe('sitemapindex');
  expect(sitemaps.map((sitemap) => sitemap.urls.length)).toEqual([OFFERS_PER_SITEMAP, OFFERS_PER_SITEMAP, 1]);
  expect(new Set(sitemaps.flatMap((sitemap) => sitemap.urls)).size).toBe(2 * OFFERS_PER_SITEMAP + 1);
});

it('returns 400 for a malformed range', async () => {
  expect((await server.createClient().get('/sitemap.xml?start=x')).status).toBe(400);
});

it('names the sitemap in robots.txt', async () => {
  expect((await server.createClient().get('/robots.txt')).body).toContain(`Sitemap: ${server.url}/sitemap.xml`);
});
