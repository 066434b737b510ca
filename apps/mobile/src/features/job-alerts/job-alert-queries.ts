import type { JobAlert } from '@fach/domain/job-alerts/job-alert-schemas';
import type { OfferFilters } from '@fach/domain/offer-search/offer-filters';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../../api/api-client.ts';
import { hasErrorCode } from '../../api/api-errors.ts';
import { type PagedQuery, usePagedQuery } from '../../api/use-api-query.ts';
import { useShowError } from '../../api/use-show-error.ts';
import { useServices } from '../../services/services.ts';

export function useJobAlertsQuery(): PagedQuery<JobAlert> {
  return usePagedQuery('jobAlerts', '/job-alerts');
}

/** The mutation stays pending until the visible list shows its result. */
function useJobAlertMutation<Input>(
  sendRequest: (api: ApiClient, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  const { api, queryClient } = useServices();
  const showError = useShowError();
  return useMutation({
    mutationFn: (input) => sendRequest(api, input),
    onError: (error) => {
      // The alert is already deleted, and the refreshed list shows that.
      if (!hasErrorCode(error, 'not_found')) showError(error);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['jobAlerts'] }),
  });
}

export function useCreateJobAlertMutation(): UseMutationResult<unknown, Error, OfferFilters> {
  return useJobAlertMutation((api, filters) => api.post('/job-alerts', { filters }));
}

export function useSetJobAlertActiveMutation(jobAlertId: string): UseMutationResult<unknown, Error, boolean> {
  return useJobAlertMutation((api, active) => api.patch(`/job-alerts/${jobAlertId}`, { active }));
}

export function useDeleteJobAlertMutation(): UseMutationResult<unknown, Error, string> {
  return useJobAlertMutation((api, jobAlertId) => api.delete(`/job-alerts/${jobAlertId}`));
}
