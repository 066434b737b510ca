import type { QueryContext } from '../../dependencies.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { markNotificationsRead } from '../notifications/mark-notifications-read.ts';

/** Records the company's first view, and keeps a status that `viewer` has now seen out of the email digest. */
export async function markApplicationOpened(
  { database, clock }: QueryContext,
  viewer: Viewer,
  applicationId: string,
): Promise<void> {
  const now = clock.getNow();
  if (viewer.role === 'company') {
    await database
      .updateTable('applications')
      .set({ openedAt: now })
      .where('id', '=', applicationId)
      .where('companyId', '=', viewer.id)
      .where('openedAt', 'is', null)
      .execute();
  }
  await markNotificationsRead(database, now, viewer.id, { type: 'application_status', applicationId });
}
