import type { Database } from '../../database/database.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { isApplicationParty } from './application-access.ts';
import { updateApplicationStatuses } from './update-application-statuses.ts';

/** The part of an account deletion that concerns applications, messages and invitations. Timelines remain. */
export async function deleteApplicationData(transaction: Database, now: Date, user: Viewer): Promise<void> {
  const isCompany = user.role === 'company';
  if (!isCompany) {
    await updateApplicationStatuses(transaction, now, { user, toStatus: 'withdrawn' });
    await transaction.updateTable('applications').set({ coverNote: null }).where(isApplicationParty(user)).execute();
  }
  // A company's note is written by one party and describes the other, so either deletion removes it.
  await transaction
    .updateTable('applications')
    .set({ companyNote: null })
    .where(isApplicationParty(user))
    .where('companyNote', 'is not', null)
    .execute();
  await transaction.deleteFrom('messages').where('senderId', '=', user.id).execute();
  await transaction
    .deleteFrom('invitations')
    .where(isCompany ? 'companyId' : 'candidateId', '=', user.id)
    .execute();
  await transaction.deleteFrom('applicationReminders').where('companyId', '=', user.id).execute();
}
