// The entities that the tag writes are also those of XML. The alias keeps Prettier from formatting the markup as HTML.
import { html as xml } from 'hono/html';
import type { QueryContext } from '../../dependencies.ts';
import { encodeCursor } from '../../http/pagination.ts';
import type { Html } from '../html.ts';
import { listOfferRanges, listSitemapOffers, type OfferRange } from './sitemap-queries.ts';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';
const SITEMAP_NAMESPACE = 'http://www.sitemaps.org/schemas/sitemap/0.9';

function formatRangeQuery({ start, end }: OfferRange): string {
  return String(
    new URLSearchParams({ ...(start && { start: encodeCursor(start) }), ...(end && { end: encodeCursor(end) }) }),
  );
}

function renderSitemapIndex({ config }: QueryContext, ranges: OfferRange[]): Html {
  const entries = ranges.map(
    (range) => xml`<sitemap><loc>${config.PUBLIC_URL}/sitemap.xml?${formatRangeQuery(range)}</loc></sitemap>`,
  );
  return xml`<sitemapindex xmlns="${SITEMAP_NAMESPACE}">${entries}</sitemapindex>`;
}

async function renderUrlSet({ config, database }: QueryContext, range: OfferRange): Promise<Awaited<Html>> {
  const offers = await listSitemapOffers(database, range);
  const entries = offers.map(
    ({ id, updatedAt }) => xml`<url><loc>${config.PUBLIC_URL}/jobs/${id}</loc><lastmod>${updatedAt}</lastmod></url>`,
  );
  return xml`<urlset xmlns="${SITEMAP_NAMESPACE}">${entries}</urlset>`;
}

/** Lists the open offers of `range`. An unbounded range that exceeds one sitemap becomes an index of smaller ranges. */
export async function buildSitemap(context: QueryContext, range: OfferRange): Promise<string> {
  const ranges = range.start || range.end ? [range] : await listOfferRanges(context.database);
  const rootElement = await (ranges.length > 1 ? renderSitemapIndex(context, ranges) : renderUrlSet(context, range));
  return XML_DECLARATION + rootElement.toString();
}
