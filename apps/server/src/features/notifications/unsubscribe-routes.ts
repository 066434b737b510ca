import { html } from 'hono/html';
import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getPageLocale } from '../../pages/get-page-locale.ts';
import { registerPages } from '../../pages/register-pages.ts';
import { sendPage } from '../../pages/send-page.ts';
import { EMAIL_DIGEST_TEXTS } from './email-digest-texts.ts';
import { updateNotificationSettings } from './notification-settings.ts';
import { hasValidSignature, type UnsubscribeParams, unsubscribeParamsSchema } from './unsubscribe-links.ts';

const UNSUBSCRIBE_PATH = '/unsubscribe/:userId/:signature';

async function requireValidLink({ config, database }: Dependencies, params: UnsubscribeParams): Promise<void> {
  const user = await database.selectFrom('users').select('id').where('id', '=', params.userId).executeTakeFirst();
  if (!user || !hasValidSignature(config, params)) {
    throw createNotFoundError('unsubscribe link of user', params.userId);
  }
}

export function registerUnsubscribeRoutes(server: ApiServer, dependencies: Dependencies): void {
  registerPages(server, dependencies, (pages) => {
    // A mail client's one-click request can be multipart. The route reads no body.
    pages.addContentTypeParser('*', (_request, _payload, done) => done(null));

    // Mail scanners open every link, so GET only shows the form.
    pages.get(UNSUBSCRIBE_PATH, {
      config: { access: 'public' },
      schema: { params: unsubscribeParamsSchema },
      handler: async (request, reply) => {
        await requireValidLink(dependencies, request.params);
        const locale = getPageLocale(request);
        const texts = EMAIL_DIGEST_TEXTS[locale];
        const content = html`<form method="post">
          <p>${texts.unsubscribeExplanation}</p>
          <button>${texts.unsubscribe}</button>
        </form>`;
        return sendPage(reply, { locale, title: texts.subject, content });
      },
    });

    pages.post(UNSUBSCRIBE_PATH, {
      config: { access: 'public' },
      schema: { params: unsubscribeParamsSchema },
      handler: async (request, reply) => {
        await requireValidLink(dependencies, request.params);
        await updateNotificationSettings(dependencies.database, request.params.userId, { emailDigestEnabled: false });
        const locale = getPageLocale(request);
        const texts = EMAIL_DIGEST_TEXTS[locale];
        const content = html`<p>${texts.unsubscribeExplanation}</p>`;
        return sendPage(reply, { locale, title: texts.unsubscribed, content });
      },
    });
  });
}
