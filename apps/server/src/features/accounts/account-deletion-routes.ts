import { challengeInputSchema, sessionInputSchema } from '@fach/domain/sign-in/sign-in-schemas';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { ApiServer } from '../../http/api-server.ts';
import { getClientAddress } from '../../http/get-client-address.ts';
import { getPageLocale } from '../../pages/get-page-locale.ts';
import { getFormState, handleForm } from '../../pages/handle-form.ts';
import { sendPage } from '../../pages/send-page.ts';
import { createChallenge } from '../sign-in/create-challenge.ts';
import { verifySignInCode } from '../sign-in/verify-sign-in-code.ts';
import { buildConfirmationPage, buildEmailPage, buildResultPage } from './account-deletion-pages.ts';
import { findUserIdByEmail } from './account-queries.ts';
import { deleteAccount } from './delete-account.ts';

const emailFormSchema = challengeInputSchema.pick({ email: true });
export const confirmationFormSchema = sessionInputSchema.extend({ confirmation: z.literal('on') });

/** The forms need no CSRF token: there is no cookie, and the emailed code is the only credential. */
export function registerAccountDeletionRoutes(pages: ApiServer, dependencies: Dependencies): void {
  pages.get('/account-deletion', {
    config: { access: 'public' },
    handler: (request, reply) => sendPage(reply, buildEmailPage(getFormState(request))),
  });

  pages.post('/account-deletion', {
    config: { access: 'public' },
    handler: (request, reply) =>
      handleForm(dependencies, reply, {
        schema: emailFormSchema,
        buildPage: buildEmailPage,
        async onSubmit({ email }) {
          const locale = getPageLocale(request);
          const clientAddress = getClientAddress(request);
          const { challengeId } = await createChallenge(dependencies, { email, locale, clientAddress });
          await sendPage(reply, buildConfirmationPage({ locale, values: { challengeId } }));
        },
      }),
  });

  pages.post('/account-deletion/confirmation', {
    config: { access: 'public' },
    handler: (request, reply) =>
      handleForm(dependencies, reply, {
        schema: confirmationFormSchema,
        buildPage: buildConfirmationPage,
        async onSubmit(input) {
          const { email } = await verifySignInCode(dependencies, input);
          const userId = await findUserIdByEmail(dependencies.database, email);
          if (userId) {
            await deleteAccount(dependencies, userId);
          }
          await sendPage(reply, buildResultPage(getPageLocale(request), userId !== undefined));
        },
      }),
  });
}
