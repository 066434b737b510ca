import type { Application, ApplicationSummary } from '@fach/domain/applications/application-schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { findListItem } from '../../api/query-cache.ts';
import { type PagedQuery, useApiQuery, usePagedQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';

export function useApplicationsQuery(): PagedQuery<ApplicationSummary> {
  return usePagedQuery('applications', '/applications');
}

export function useApplicantsQuery(offerId: string): PagedQuery<ApplicationSummary> {
  return usePagedQuery('applications', `/offers/${offerId}/applications`);
}

/** `summary` comes from a cached list until the application itself has loaded. */
export function useApplicationQuery(applicationId: string): {
  query: UseQueryResult<Application>;
  summary: ApplicationSummary | undefined;
} {
  const { api, queryClient } = useServices();
  const query = useApiQuery({
    queryKey: ['applications', 'detail', applicationId],
    queryFn: () => api.get<Application>(`/applications/${applicationId}`),
  });
  return {
    query,
    summary: query.isPending
      ? findListItem<ApplicationSummary>(queryClient, 'applications', applicationId)
      : query.data,
  };
}
