import { sql } from 'kysely';
import type { QueryContext } from '../../dependencies.ts';
import { canContact } from '../applications/application-access.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { markNotificationsRead } from '../notifications/mark-notifications-read.ts';
import { INVITATION_STATUS } from './invitation-queries.ts';

/** Changes nothing unless the invitation is pending. */
export async function declineInvitation(
  { database, clock }: QueryContext,
  candidateId: string,
  invitationId: string,
): Promise<void> {
  const now = clock.getNow();

  await database.transaction().execute(async (transaction) => {
    const invitation = await transaction
      .updateTable('invitations')
      .set({ declinedAt: now })
      .where('id', '=', invitationId)
      .where('candidateId', '=', candidateId)
      .where(INVITATION_STATUS, '=', 'pending')
      .where(canContact(candidateId, sql.ref('invitations.companyId')))
      .returning(['companyId', 'offerId'])
      .executeTakeFirst();
    if (invitation) {
      await markNotificationsRead(transaction, now, candidateId, { type: 'invitation', invitationId });
      await createNotifications(transaction, now, [
        {
          userId: invitation.companyId,
          data: { type: 'invitation_declined', invitationId, offerId: invitation.offerId },
        },
      ]);
    }
  });
}
