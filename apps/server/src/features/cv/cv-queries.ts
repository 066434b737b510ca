import type { CvFile } from '@fach/domain/cv/cv-file-schemas';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { QueryContext } from '../../dependencies.ts';
import { createFieldError } from '../../http/api-error.ts';
import { canViewFile } from '../files/can-view-file.ts';

/** Returns the candidate's stored CV if `companyId` may see it. */
export async function findCandidateCv(
  { database, clock }: QueryContext,
  companyId: string,
  candidateId: string,
): Promise<CvFile | null> {
  const cvFile = await database
    .selectFrom('cvFiles')
    .select(['locale', 'generatedAt'])
    .where('userId', '=', candidateId)
    .where(canViewFile('cvFiles', companyId, clock.getNow()))
    .executeTakeFirst();
  return cvFile ?? null;
}

/** Does not check access. */
export async function findAttachedCv(database: Database, applicationId: string): Promise<CvFile | null> {
  const cvFile = await database
    .selectFrom('attachedCvs')
    .select(['locale', 'generatedAt'])
    .where('applicationId', '=', applicationId)
    .executeTakeFirst();
  return cvFile ?? null;
}

/** Attaches the stored CV of `tradespersonId`, and throws a field error for `attachCv` if there is none. */
export async function attachCv(transaction: Database, applicationId: string, tradespersonId: string): Promise<void> {
  // The share lock makes a concurrent replacement wait, so its deletion job sees this reference to the file.
  const storedCv = transaction
    .selectFrom('cvFiles')
    .select([sql`${applicationId}::uuid`.as('applicationId'), 'fileKey', 'locale', 'generatedAt'])
    .where('userId', '=', tradespersonId)
    .forShare();
  await transaction
    .insertInto('attachedCvs')
    .columns(['applicationId', 'fileKey', 'locale', 'generatedAt'])
    .expression(storedCv)
    .returning('applicationId')
    .executeTakeFirstOrThrow(() => createFieldError('attachCv', 'cv_missing'));
}
