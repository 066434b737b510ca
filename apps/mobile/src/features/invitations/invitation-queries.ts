import type { Invitation, InvitationQuery, NewInvitation } from '@fach/domain/invitations/invitation-schemas';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../../api/api-client.ts';
import { hasErrorCode } from '../../api/api-errors.ts';
import { type PagedQuery, usePagedQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';

export function useInvitationsQuery(filters: InvitationQuery): PagedQuery<Invitation> {
  return usePagedQuery('invitations', '/invitations', filters);
}

/** The mutation stays pending until the lists show its result. */
function useInvitationMutation<Input>(
  sendRequest: (api: ApiClient, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input) => sendRequest(api, input),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['invitations'] }),
  });
}

async function inviteCandidate(api: ApiClient, invitation: NewInvitation): Promise<void> {
  try {
    await api.post('/invitations', invitation);
  } catch (error) {
    // An earlier request has succeeded, and its response may have been lost.
    if (!hasErrorCode(error, 'already_invited')) throw error;
  }
}

export function useInviteMutation(): UseMutationResult<unknown, Error, NewInvitation> {
  return useInvitationMutation(inviteCandidate);
}

export function useDeclineInvitationMutation(): UseMutationResult<unknown, Error, string> {
  return useInvitationMutation((api, invitationId) => api.post(`/invitations/${invitationId}/decline`));
}
