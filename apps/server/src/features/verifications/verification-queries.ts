import type { Locale } from '@fach/domain/locales/locales';
import type { Page } from '@fach/domain/pagination/page-schemas';
import type { Verification } from '@fach/domain/verifications/verification-schemas';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { fetchPage } from '../../http/pagination.ts';

const VERIFICATION_STATUS = sql<Verification['status']>`case
  when company_profiles.verified_at is not null then 'verified'
  when verification_requests.id is null then 'unverified'
  when verification_requests.rejection_reason is null then 'pending'
  else 'rejected'
end`;

export function getVerification(database: Database, companyId: string): Promise<Verification> {
  return database
    .selectFrom('companyProfiles')
    .leftJoin('verificationRequests', 'verificationRequests.companyId', 'companyProfiles.userId')
    .select([VERIFICATION_STATUS.as('status'), 'taxId', 'registerNumber', 'rejectionReason'])
    .where('companyProfiles.userId', '=', companyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('company profile', companyId));
}

export interface PendingVerification {
  id: string;
  companyId: string;
  name: string;
  taxId: string | null;
  registerNumber: string | null;
  city: string;
  region: string;
  email: string | null;
  locale: Locale;
  createdAt: string;
}

function selectPendingVerifications(
  database: Database,
): SelectQueryBuilder<Tables, 'verificationRequests' | 'companyProfiles' | 'users', PendingVerification> {
  return database
    .selectFrom('verificationRequests')
    .innerJoin('companyProfiles', 'companyProfiles.userId', 'verificationRequests.companyId')
    .innerJoin('users', 'users.id', 'verificationRequests.companyId')
    .select(['verificationRequests.id', 'verificationRequests.createdAt', 'companyId', 'registerNumber'])
    .select(['name', 'taxId', 'city', 'region', 'email', 'locale'])
    .where('rejectionReason', 'is', null);
}

export function listPendingVerifications(
  database: Database,
  cursor: string | undefined,
): Promise<Page<PendingVerification>> {
  return fetchPage(selectPendingVerifications(database), {
    cursor,
    sortColumns: ['verificationRequests.createdAt', 'verificationRequests.id'],
    getSortKey: (verification) => [verification.createdAt, verification.id],
  });
}

export function getPendingVerification(database: Database, requestId: string): Promise<PendingVerification> {
  return selectPendingVerifications(database)
    .where('verificationRequests.id', '=', requestId)
    .executeTakeFirstOrThrow(() => createNotFoundError('verification request', requestId));
}
