import { type Locale, localeSchema, selectLocale } from '@fach/domain/locales/locales';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

const localeQuerySchema = z.object({ locale: localeSchema });

/** Returns the `locale` query parameter, or the best match of the Accept-Language header. */
export function getPageLocale(request: FastifyRequest): Locale {
  return localeQuerySchema.safeParse(request.query).data?.locale ?? selectLocale(request.languages());
}
