import { pageQuerySchema } from '@fach/domain/pagination/page-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { decodeCursor } from '../../http/pagination.ts';
import { buildSitemap } from './build-sitemap.ts';

const sitemapQuerySchema = z.object({ start: pageQuerySchema.shape.cursor, end: pageQuerySchema.shape.cursor });

export function registerSitemapRoutes(pages: ApiServer, dependencies: Dependencies): void {
  pages.get('/sitemap.xml', {
    config: { access: 'public' },
    schema: { querystring: sitemapQuerySchema },
    handler: async (request, reply) => {
      const { start, end } = request.query;
      const range = { start: start ? decodeCursor(start) : undefined, end: end ? decodeCursor(end) : undefined };
      const sitemap = await buildSitemap(dependencies, range);
      return reply.type('application/xml; charset=utf-8').send(sitemap);
    },
  });

  pages.get('/robots.txt', {
    config: { access: 'public' },
    handler: () =>
      [
        'User-agent: *',
        ...['/jobs/', '/logos/', '/legal/', '/account-deletion', '/sitemap.xml', '/.well-known/'].map(
          (path) => `Allow: ${path}`,
        ),
        'Disallow: /',
        `Sitemap: ${dependencies.config.PUBLIC_URL}/sitemap.xml\n`,
      ].join('\n'),
  });
}
