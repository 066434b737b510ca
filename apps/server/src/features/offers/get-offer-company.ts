import type { Company } from '@fach/domain/companies/company-schemas';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { getCompany } from '../companies/company-queries.ts';
import { canViewOffer } from './can-view-offer.ts';

/** `viewer` is null for a visitor. */
export async function getOfferCompany(context: QueryContext, viewer: Viewer | null, offerId: string): Promise<Company> {
  const { companyId } = await context.database
    .selectFrom('offers')
    .select('companyId')
    .where('id', '=', offerId)
    .where(canViewOffer(viewer?.id))
    .executeTakeFirstOrThrow(() => createNotFoundError('offer', offerId));
  return getCompany(context, viewer, companyId);
}
