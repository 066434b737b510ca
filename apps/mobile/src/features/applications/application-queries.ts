import type { Application, ApplicationCounts, ApplicationSummary } from '@fach/domain/applications/application-schemas';
import type { ApplicationStatus } from '@fach/domain/applications/application-status';
import type { Candidate } from '@fach/domain/candidates/candidate-schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { findListItem, invalidateResources } from '../../api/query-cache.ts';
import { type PagedQuery, useApiQuery, usePagedQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';

export function useApplicationsQuery(): PagedQuery<ApplicationSummary> {
  return usePagedQuery('applications', '/applications');
}

export function useApplicantsQuery(offerId: string, status?: ApplicationStatus): PagedQuery<ApplicationSummary> {
  return usePagedQuery('applications', `/offers/${offerId}/applications`, { status });
}

export function useApplicationCountsQuery(offerId: string): UseQueryResult<ApplicationCounts> {
  const { api } = useServices();
  return useApiQuery({
    queryKey: ['applications', 'detail', 'counts', offerId],
    queryFn: () => api.get<ApplicationCounts>(`/offers/${offerId}/application-counts`),
  });
}

/** Needs only the application's id, so it runs in parallel with the application's own request. */
export function useApplicantProfileQuery(applicationId: string): UseQueryResult<Candidate> {
  const { api } = useServices();
  return useApiQuery({
    queryKey: ['candidates', 'detail', 'application', applicationId],
    queryFn: () => api.get<Candidate>(`/applications/${applicationId}/candidate`),
  });
}

/** `summary` comes from a cached list until the application itself has loaded. */
export function useApplicationQuery(applicationId: string): {
  query: UseQueryResult<Application>;
  summary: ApplicationSummary | undefined;
} {
  const { api, queryClient } = useServices();
  const query = useApiQuery({
    queryKey: ['applications', 'detail', applicationId],
    queryFn: async () => {
      const application = await api.get<Application>(`/applications/${applicationId}`);
      // The request has marked the application as opened, and its notifications as read.
      void queryClient.invalidateQueries({ queryKey: ['applications', 'list'] });
      invalidateResources(queryClient, 'notifications');
      return application;
    },
  });
  return {
    query,
    summary: query.isPending
      ? findListItem<ApplicationSummary>(queryClient, 'applications', applicationId)
      : query.data,
  };
}
