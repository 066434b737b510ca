import { idSchema } from '@fach/domain/ids/id-schemas';
import { createTextSchema } from '@fach/domain/text/text-schemas';
import type { FastifyReply } from 'fastify';
import { html } from 'hono/html';
import { z } from 'zod';
import type { Database } from '../../../database/database.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/api-error.ts';
import type { ApiServer } from '../../../http/api-server.ts';
import { renderFormError, renderInputField } from '../../../pages/form-fields.ts';
import { type FormState, getFormState, handleForm } from '../../../pages/handle-form.ts';
import { renderNotice } from '../../../pages/html.ts';
import { sendPage, type WebPage } from '../../../pages/send-page.ts';
import { findModeratedAccountByEmail } from '../moderated-account-queries.ts';
import { findModeratedOffer } from '../moderated-offer-queries.ts';
import { addOperatorNavigation, renderCsrfField } from './operator-layout.ts';
import { OPERATOR_TEXTS } from './operator-texts.ts';

const MAX_SEARCH_TEXT_LENGTH = 500;
const ID_PATTERN = /[\da-f-]{36}/;

export const searchSchema = z.object({ searchText: createTextSchema(1, MAX_SEARCH_TEXT_LENGTH).toLowerCase() });

/** `searchText` is an account's email address, or contains an offer's id. */
async function findResultPath(database: Database, searchText: string): Promise<string | undefined> {
  const account = await findModeratedAccountByEmail(database, searchText);
  if (account) {
    return `/moderation/accounts/${account.id}`;
  }
  const offerId = idSchema.safeParse(ID_PATTERN.exec(searchText)?.[0]).data;
  const offer = offerId === undefined ? undefined : await findModeratedOffer(database, offerId);
  return offer && `/moderation/offers/${offer.id}`;
}

function buildSearchPage(reply: FastifyReply, form: FormState): WebPage {
  const texts = OPERATOR_TEXTS[form.locale];
  const content = html`<form class="card" method="post">
    ${form.problem?.code === 'not_found' ? renderNotice('warning', texts.noResult) : renderFormError(form)}
    ${renderCsrfField(reply)} ${renderInputField(form, { name: 'searchText', label: texts.searchText })}
    <button>${texts.sections.search}</button>
  </form>`;
  return addOperatorNavigation(reply, { locale: form.locale, title: texts.sections.search, content });
}

export function registerSearchPage(pages: ApiServer, dependencies: Dependencies): void {
  pages.get('/moderation/search', {
    config: { access: 'public' },
    handler: (request, reply) => sendPage(reply, buildSearchPage(reply, getFormState(request))),
  });

  // The form uses POST, so that an email address stays out of a reverse proxy's access log.
  pages.post('/moderation/search', {
    config: { access: 'public' },
    handler: (_request, reply) =>
      handleForm(dependencies, reply, {
        schema: searchSchema,
        buildPage: (form) => buildSearchPage(reply, form),
        onSubmit: async ({ searchText }) => {
          const resultPath = await findResultPath(dependencies.database, searchText);
          if (resultPath === undefined) {
            throw new ApiError('not_found', 'searchText matches no account and no offer');
          }
          return reply.redirect(resultPath, 303);
        },
      }),
  });
}
