import { challengeInputSchema, sessionInputSchema } from '@fach/domain/sign-in/sign-in-schemas';
import type { FastifyReply } from 'fastify';
import { html } from 'hono/html';
import type { Dependencies } from '../../../dependencies.ts';
import type { ApiServer } from '../../../http/api-server.ts';
import { getClientAddress } from '../../../http/get-client-address.ts';
import { renderCodeFields, renderEmailField, renderFormError } from '../../../pages/form-fields.ts';
import { getPageLocale } from '../../../pages/get-page-locale.ts';
import { type FormState, getFormState, handleForm } from '../../../pages/handle-form.ts';
import { renderNotice } from '../../../pages/html.ts';
import { sendPage, type WebPage } from '../../../pages/send-page.ts';
import { createChallenge } from '../../sign-in/create-challenge.ts';
import { verifySignInCode } from '../../sign-in/verify-sign-in-code.ts';
import { endOperatorSession, startOperatorSession } from '../operator-sessions.ts';
import { renderCsrfField } from './operator-layout.ts';
import { OPERATOR_TEXTS } from './operator-texts.ts';

function buildEmailPage(reply: FastifyReply, form: FormState): WebPage {
  const texts = OPERATOR_TEXTS[form.locale];
  const content = html`<form class="card" method="post">
    ${renderFormError(form)} ${renderCsrfField(reply)} ${renderEmailField(form)}
    <button>${texts.sendCode}</button>
  </form>`;
  return { locale: form.locale, title: texts.moderation, content };
}

function buildCodePage(reply: FastifyReply, form: FormState): WebPage {
  const texts = OPERATOR_TEXTS[form.locale];
  const content = html`<form class="card" method="post" action="/moderation/sessions">
    ${renderFormError(form)} ${renderCsrfField(reply)} ${renderCodeFields(form)}
    <button>${texts.signIn}</button>
    <nav><a href="/moderation/sign-in">${texts.requestNewCode}</a></nav>
  </form>`;
  return { locale: form.locale, title: texts.moderation, content };
}

export function registerSignInPages(pages: ApiServer, dependencies: Dependencies): void {
  pages.get('/moderation/sign-in', {
    config: { access: 'public' },
    handler: (request, reply) => sendPage(reply, buildEmailPage(reply, getFormState(request))),
  });

  // Every address receives a code, so only its owner learns whether it is an operator's.
  pages.post('/moderation/sign-in', {
    config: { access: 'public' },
    handler: (request, reply) =>
      handleForm(dependencies, reply, {
        schema: challengeInputSchema.pick({ email: true }),
        buildPage: (form) => buildEmailPage(reply, form),
        onSubmit: async ({ email }) => {
          const locale = getPageLocale(request);
          const clientAddress = getClientAddress(request);
          const { challengeId } = await createChallenge(dependencies, { email, locale, clientAddress });
          return sendPage(reply, buildCodePage(reply, { locale, values: { challengeId } }));
        },
      }),
  });

  pages.post('/moderation/sessions', {
    config: { access: 'public' },
    handler: (_request, reply) =>
      handleForm(dependencies, reply, {
        schema: sessionInputSchema,
        buildPage: (form) => buildCodePage(reply, form),
        onSubmit: async (input) => {
          const { email, locale } = await verifySignInCode(dependencies, input);
          if (!dependencies.config.OPERATOR_EMAILS.includes(email)) {
            const { moderation: title, notOperator } = OPERATOR_TEXTS[locale];
            return sendPage(reply.code(403), { locale, title, content: renderNotice('danger', notOperator) });
          }
          await startOperatorSession(dependencies, reply, email);
          return reply.redirect('/moderation', 303);
        },
      }),
  });

  pages.post('/moderation/sign-out', {
    config: { access: 'public' },
    handler: async (_request, reply) => {
      await endOperatorSession(dependencies, reply);
      return reply.redirect('/moderation/sign-in', 303);
    },
  });
}
