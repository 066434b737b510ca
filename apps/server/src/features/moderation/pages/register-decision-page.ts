import { idParamsSchema } from '@fach/domain/ids/id-schemas';
import type { FastifyReply } from 'fastify';
import { html } from 'hono/html';
import type { z } from 'zod';
import type { Dependencies } from '../../../dependencies.ts';
import type { ApiServer } from '../../../http/api-server.ts';
import { renderFormError } from '../../../pages/form-fields.ts';
import { type FormState, getFormState, handleForm } from '../../../pages/handle-form.ts';
import type { Html } from '../../../pages/html.ts';
import { sendPage, type WebPage } from '../../../pages/send-page.ts';
import type { ModerationActionType } from '../moderation-schemas.ts';
import { addOperatorNavigation, renderCsrfField } from './operator-layout.ts';
import { OPERATOR_TEXTS } from './operator-texts.ts';

export interface DecisionContent {
  /** The record that the operator decides on. */
  subject: Html;
  /** `null` if the record's state does not allow the action. */
  fields: Html | null;
}

interface DecisionPage<Input> {
  /** Contains the parameter `:id`. */
  path: string;
  /** The list that follows a decision. */
  nextPath: string;
  actionType: ModerationActionType;
  schema: z.ZodType<Input>;
  loadContent: (id: string, form: FormState) => Promise<DecisionContent>;
  applyDecision: (dependencies: Dependencies, id: string, decision: Input & { operatorEmail: string }) => Promise<void>;
}

/** Registers a page that shows one record and the form for one action on it. */
export function registerDecisionPage<Input>(
  pages: ApiServer,
  dependencies: Dependencies,
  page: DecisionPage<Input>,
): void {
  async function buildPage(reply: FastifyReply, id: string, form: FormState): Promise<WebPage> {
    const title = OPERATOR_TEXTS[form.locale].actions[page.actionType];
    const { subject, fields } = await page.loadContent(id, form);
    const decisionForm =
      fields &&
      html`<form class="card" method="post">${renderCsrfField(reply)} ${fields} <button>${title}</button></form>`;
    const content = html`${renderFormError(form)} ${subject} ${decisionForm}`;
    return addOperatorNavigation(reply, { locale: form.locale, title, content });
  }

  pages.get(page.path, {
    config: { access: 'public' },
    schema: { params: idParamsSchema },
    handler: async (request, reply) =>
      sendPage(reply, await buildPage(reply, request.params.id, getFormState(request))),
  });

  pages.post(page.path, {
    config: { access: 'public' },
    schema: { params: idParamsSchema },
    handler: (request, reply) =>
      handleForm(dependencies, reply, {
        schema: page.schema,
        buildPage: (form) => buildPage(reply, request.params.id, form),
        onSubmit: async (input) => {
          const operatorEmail = request.getDecorator<string>('operatorEmail');
          await page.applyDecision(dependencies, request.params.id, { ...input, operatorEmail });
          return reply.redirect(`${page.nextPath}?saved=true`, 303);
        },
      }),
  });
}
