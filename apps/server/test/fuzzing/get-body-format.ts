import { challengeInputSchema, sessionInputSchema } from '@fach/domain/sign-in/sign-in-schemas';
import { z } from 'zod';
import { confirmationFormSchema } from '../../src/features/accounts/account-deletion-routes.ts';
import { approvalSchema, decisionSchema, restrictionSchema } from '../../src/features/moderation/moderation-schemas.ts';
import { searchSchema } from '../../src/features/moderation/pages/search-page.ts';
import { reportFormSchema } from '../../src/pages/offer/offer-page-routes.ts';

/** A page validates its form in the handler, to show it again with the errors, so its route declares no body. */
const FORM_SCHEMAS = {
  '/account-deletion': challengeInputSchema,
  '/account-deletion/confirmation': confirmationFormSchema,
  '/moderation/accounts/:id/restoration': decisionSchema,
  '/moderation/accounts/:id/suspension': restrictionSchema,
  '/moderation/offers/:id': restrictionSchema,
  '/moderation/reports/:id': decisionSchema,
  '/moderation/search': searchSchema,
  '/moderation/sessions': sessionInputSchema,
  '/moderation/sign-in': challengeInputSchema,
  '/moderation/sign-out': z.object({}),
  '/moderation/verifications/:id/approval': approvalSchema,
  '/moderation/verifications/:id/rejection': decisionSchema,
  '/report-offer/:id': reportFormSchema,
  '/unsubscribe/:userId/:signature': z.object({}),
};

export function getBodyFormat({ method, url, schema = {} }) {
  const isPageForm = schema.hide && method === 'POST';
  if (!isPageForm) {
    return { bodySchema: schema.body, encoding: schema.consumes ? 'multipart' : 'json' };
  }
  if (!FORM_SCHEMAS[url]) {
    throw new Error(`FORM_SCHEMAS has no entry for ${url}`);
  }
  return { bodySchema: FORM_SCHEMAS[url].extend({ _csrf: z.custom() }), encoding: 'form' };
}
