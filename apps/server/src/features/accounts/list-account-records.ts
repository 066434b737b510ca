import type { Database } from '../../database/database.ts';
import { isApplicationParty } from '../applications/application-access.ts';
import { listJobAlerts } from '../job-alerts/job-alert-queries.ts';
import { exportSafetyRecords } from '../moderation/safety-records.ts';
import type { Viewer } from './viewer.ts';

/** Rows by table name. */
type AccountRecords = Record<string, object[]>;

/** The tables with a `userId` in which the user may read every column. */
const OWNED_TABLES = [
  'tradespersonProfiles',
  'experienceEntries',
  'educationEntries',
  'qualifications',
  'documents',
  'cvFiles',
  'companyProfiles',
  'savedOffers',
  'notifications',
  'notificationSettings',
] as const;

/** Each party gets its own note: the cover note or the company's private one. */
async function listApplicationRecords(database: Database, user: Viewer): Promise<AccountRecords> {
  const isCompany = user.role === 'company';
  const applications = database.selectFrom('applications').where(isApplicationParty(user));
  return {
    applications: await applications
      .innerJoin('offers', 'offers.id', 'applications.offerId')
      .select(['applications.id', 'offerId', 'offers.title as offerTitle', 'applications.status', 'rejectionReason'])
      .select([isCompany ? 'companyNote' : 'coverNote', 'applications.createdAt', 'openedAt'])
      .execute(),
    applicationEvents: await database
      .selectFrom('applicationEvents')
      .select(['applicationId', 'fromStatus', 'toStatus', 'createdAt'])
      .where('applicationId', 'in', applications.select('id'))
      .orderBy('id')
      .execute(),
    messages: await database
      .selectFrom('messages')
      .select(['id', 'applicationId', 'text', 'template', 'parameters', 'createdAt'])
      .where('senderId', '=', user.id)
      .orderBy('createdAt')
      .execute(),
    invitations: await database
      .selectFrom('invitations')
      .selectAll()
      .where(isCompany ? 'companyId' : 'candidateId', '=', user.id)
      .execute(),
  };
}

/** Returns what `user` wrote and what is recorded about `user`, without other users' texts. */
export async function listAccountRecords(database: Database, user: Viewer): Promise<AccountRecords> {
  const ownedRecords: AccountRecords = {};
  for (const table of OWNED_TABLES) {
    ownedRecords[table] = await database.selectFrom(table).selectAll().where('userId', '=', user.id).execute();
  }

  return {
    ...ownedRecords,
    ...(await listApplicationRecords(database, user)),
    ...(await exportSafetyRecords(database, user.id)),
    jobAlerts: await listJobAlerts(database, user.id),
    offers: await database.selectFrom('offers').selectAll().where('companyId', '=', user.id).execute(),
    savedCandidates: await database
      .selectFrom('savedCandidates')
      .selectAll()
      .where('companyId', '=', user.id)
      .execute(),
    profileViews: await database
      .selectFrom('profileViews')
      .select(['companyId', 'tradespersonId', 'resource', 'documentId', 'viewedAt'])
      .where(user.role === 'company' ? 'companyId' : 'tradespersonId', '=', user.id)
      .execute(),
    // Whoever has a token can send pushes to the phone.
    pushTokens: await database
      .selectFrom('pushTokens')
      .select(['platform', 'updatedAt'])
      .where('userId', '=', user.id)
      .execute(),
  };
}
