import type { Invitation, InvitationQuery, InvitationStatus } from '@fach/domain/invitations/invitation-schemas';
import type { Page } from '@fach/domain/pagination/page-schemas';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Tables } from '../../database/tables.ts';
import type { QueryContext } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { fetchPage } from '../../http/pagination.ts';
import type { Viewer } from '../accounts/viewer.ts';
import { canContact } from '../applications/application-access.ts';
import { selectOfferReference } from '../applications/select-offer-reference.ts';
import { canViewCandidate } from '../candidates/can-view-candidate.ts';

const APPLICATION_ID = sql<string | null>`(
  select id from applications where tradesperson_id = invitations.candidate_id and offer_id = invitations.offer_id
)`;

/** Derived, so that applying and closing an offer need not update invitations. */
export const INVITATION_STATUS = sql<InvitationStatus>`case
  when ${APPLICATION_ID} is not null then 'applied'
  when invitations.declined_at is not null then 'declined'
  when (select status from offers where id = invitations.offer_id) = 'closed' then 'expired'
  else 'pending'
end`;

function selectInvitations(
  context: QueryContext,
  viewer: Viewer,
): SelectQueryBuilder<Tables, 'invitations', Invitation> {
  const query = context.database
    .selectFrom('invitations')
    .select(['id', 'offerId', 'candidateId', 'createdAt'])
    .select([
      INVITATION_STATUS.as('status'),
      APPLICATION_ID.as('applicationId'),
      selectOfferReference(context, sql.ref('invitations.offerId')).as('offer'),
    ]);

  if (viewer.role !== 'company') {
    return query
      .select(sql.lit(null).as('candidateName'))
      .where('candidateId', '=', viewer.id)
      .where(canContact(viewer.id, sql.ref('invitations.companyId')));
  }
  // To the company, a block looks like a profile that has been hidden: the row stays and the name is gone.
  const candidateName = context.database
    .selectFrom('tradespersonProfiles')
    .select('displayName')
    .where('userId', '=', sql.ref<string>('invitations.candidateId'))
    .where(canViewCandidate(viewer.id, context.clock.getNow()));
  return query.select(candidateName.as('candidateName')).where('companyId', '=', viewer.id);
}

export function listInvitations(
  context: QueryContext,
  viewer: Viewer,
  { status, offerId, candidateId, cursor }: InvitationQuery,
): Promise<Page<Invitation>> {
  let query = selectInvitations(context, viewer);
  if (status) query = query.where(INVITATION_STATUS, '=', status);
  if (offerId) query = query.where('offerId', '=', offerId);
  if (candidateId) query = query.where('candidateId', '=', candidateId);

  return fetchPage(query, {
    cursor,
    sortColumns: ['invitations.createdAt', 'invitations.id'],
    getSortKey: (invitation) => [invitation.createdAt, invitation.id],
  });
}

export function getInvitation(context: QueryContext, viewer: Viewer, invitationId: string): Promise<Invitation> {
  return selectInvitations(context, viewer)
    .where('id', '=', invitationId)
    .executeTakeFirstOrThrow(() => createNotFoundError('invitation', invitationId));
}
