import { LEGAL_DOCUMENT_NAMES } from '@fach/domain/legal/legal-documents';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getPageLocale } from '../../pages/get-page-locale.ts';
import { sendPage } from '../../pages/send-page.ts';
import { buildLegalPage } from './build-legal-page.ts';

export function registerLegalRoutes(pages: ApiServer, { config }: Dependencies): void {
  for (const name of LEGAL_DOCUMENT_NAMES) {
    pages.get(`/legal/${name}`, {
      config: { access: 'public' },
      handler: (request, reply) => sendPage(reply, buildLegalPage(config, name, getPageLocale(request))),
    });
  }
}
