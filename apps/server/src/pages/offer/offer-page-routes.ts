import { idParamsSchema } from '@fach/domain/ids/id-schemas';
import { reportInputSchema } from '@fach/domain/reports/report-schemas';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getOffer } from '../../features/offers/offer-queries.ts';
import { submitReport } from '../../features/reports/submit-report.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getClientAddress } from '../../http/get-client-address.ts';
import { getPageLocale } from '../get-page-locale.ts';
import { getFormState, handleForm } from '../handle-form.ts';
import { sendPage } from '../send-page.ts';
import { buildClosedOfferPage, buildOfferPage } from './build-offer-page.ts';
import { buildReportPage, buildReportReceiptPage } from './build-report-page.ts';

export const reportFormSchema = reportInputSchema
  .pick({ reason: true, details: true, reporterName: true, reporterEmail: true })
  .extend({ goodFaithConfirmed: z.literal('on').transform(() => true) });

/** True for a removed offer too, which `getOffer` does not find. */
async function isOfferClosed(database: Database, offerId: string): Promise<boolean> {
  const offer = await database.selectFrom('offers').select('status').where('id', '=', offerId).executeTakeFirst();
  return offer?.status === 'closed';
}

export function registerOfferPageRoutes(pages: ApiServer, dependencies: Dependencies): void {
  pages.get('/jobs/:id', {
    config: { access: 'public' },
    schema: { params: idParamsSchema },
    handler: async (request, reply) => {
      const locale = getPageLocale(request);
      // A cached page would outlive the closing of its offer, and a cached 410 its reopening.
      reply.header('cache-control', 'no-cache');
      if (await isOfferClosed(dependencies.database, request.params.id)) {
        return sendPage(reply.code(410), buildClosedOfferPage(locale));
      }
      const offer = await getOffer(dependencies, null, request.params.id);
      return sendPage(reply, await buildOfferPage(dependencies.config, offer, locale));
    },
  });

  // The form is outside /jobs/, because a phone with the app installed opens those links in the app.
  pages.get('/report-offer/:id', {
    config: { access: 'public' },
    schema: { params: idParamsSchema },
    handler: async (request, reply) => {
      const offer = await getOffer(dependencies, null, request.params.id);
      return sendPage(reply, buildReportPage(offer, getFormState(request)));
    },
  });

  pages.post('/report-offer/:id', {
    config: { access: 'public' },
    schema: { params: idParamsSchema },
    handler: (request, reply) =>
      handleForm(dependencies, reply, {
        schema: reportFormSchema,
        buildPage: async (form) => buildReportPage(await getOffer(dependencies, null, request.params.id), form),
        onSubmit: async (input) => {
          const locale = getPageLocale(request);
          const source = { reporter: null, clientAddress: getClientAddress(request) };
          const report = await submitReport(dependencies, source, {
            ...input,
            locale,
            targetType: 'offer',
            targetId: request.params.id,
          });
          return sendPage(reply, buildReportReceiptPage(report.id, locale));
        },
      }),
  });
}
