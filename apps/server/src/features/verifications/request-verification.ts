import { randomUUID } from 'node:crypto';
import { hasCompanyIdentifier, type VerificationInput } from '@fach/domain/verifications/verification-schemas';
import { sql } from 'kysely';
import type { QueryContext } from '../../dependencies.ts';
import { createFieldError } from '../../http/api-error.ts';
import { requireCompanyProfile } from '../companies/require-company-profile.ts';

// A repeated request keeps its id and its position in the queue.
const IS_NEW_REQUEST = sql<boolean>`(
  verification_requests.rejection_reason is not null
  or verification_requests.register_number is distinct from excluded.register_number
)`;

/** Replaces the company's earlier request. It changes nothing for a verified company. */
export async function requestVerification(
  context: QueryContext,
  companyId: string,
  input: VerificationInput,
): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const profile = await requireCompanyProfile(transaction, companyId);
    if (profile.verifiedAt !== null) {
      return;
    }
    if (!hasCompanyIdentifier(profile.taxId, input)) {
      throw createFieldError('registerNumber', 'required');
    }

    // A changed request gets a new id, so that an operator cannot approve details that the page did not show.
    const columns = { ...input, id: randomUUID(), rejectionReason: null, createdAt: context.clock.getNow() };
    await transaction
      .insertInto('verificationRequests')
      .values({ ...columns, companyId })
      .onConflict((conflict) => conflict.column('companyId').doUpdateSet(columns).where(IS_NEW_REQUEST))
      .execute();
  });
}
