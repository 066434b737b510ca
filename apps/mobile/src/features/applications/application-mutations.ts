import type {
  Application,
  ApplicationInput,
  BulkStatusResult,
  BulkStatusUpdate,
  NoteInput,
  StatusUpdate,
} from '@fach/domain/applications/application-schemas';
import type { Offer } from '@fach/domain/offers/offer-schemas';
import { type QueryClient, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../../api/api-client.ts';
import { hasErrorCode } from '../../api/api-errors.ts';
import { invalidateResources, updateListItem } from '../../api/query-cache.ts';
import { useServices } from '../../services/services.ts';

// A 409 can mean that an earlier request succeeded and its response was lost.
// Both requests then reload the resource, and succeed if it is in the requested state.

async function submitApplication(api: ApiClient, input: ApplicationInput): Promise<Application> {
  try {
    return await api.post<Application>('/applications', input);
  } catch (error) {
    if (!hasErrorCode(error, 'already_applied', 'offer_closed')) throw error;
    const { application } = await api.get<Offer>(`/offers/${input.offerId}`);
    if (!application || application.status === 'withdrawn') throw error;
    return api.get<Application>(`/applications/${application.id}`);
  }
}

async function changeStatus(api: ApiClient, applicationId: string, update: StatusUpdate): Promise<Application> {
  const path = `/applications/${applicationId}`;
  try {
    return await api.patch<Application>(path, update);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_status_transition')) throw error;
    const application = await api.get<Application>(path);
    if (application.status !== update.status) throw error;
    return application;
  }
}

function storeApplication(queryClient: QueryClient, application: Application): void {
  const { id, status, note, offerId } = application;
  queryClient.setQueryData(['applications', 'detail', id], application);
  queryClient.setQueryData<Offer>(
    ['offers', 'detail', offerId],
    (offer) => offer && { ...offer, application: { id, status } },
  );
  updateListItem(queryClient, 'applications', id, { status, note });
}

export function useSubmitApplicationMutation(): UseMutationResult<Application, Error, ApplicationInput> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input) => submitApplication(api, input),
    onSuccess: (application) => storeApplication(queryClient, application),
    onSettled: () => invalidateResources(queryClient, 'applications', 'invitations', 'offers', 'profile'),
  });
}

export function useChangeStatusMutation(applicationId: string): UseMutationResult<Application, Error, StatusUpdate> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (update) => changeStatus(api, applicationId, update),
    onSuccess: (application) => storeApplication(queryClient, application),
    onSettled: () => invalidateResources(queryClient, 'applications'),
  });
}

export function useBulkStatusMutation(): UseMutationResult<BulkStatusResult, Error, BulkStatusUpdate> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (update) => api.patch<BulkStatusResult>('/applications', update),
    onSettled: () => invalidateResources(queryClient, 'applications'),
  });
}

export function useSaveNoteMutation(applicationId: string): UseMutationResult<Application, Error, NoteInput> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input) => api.put<Application>(`/applications/${applicationId}/note`, input),
    onSuccess: (application) => storeApplication(queryClient, application),
    onSettled: () => invalidateResources(queryClient, 'applications'),
  });
}
