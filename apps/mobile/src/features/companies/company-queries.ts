import type { Company, CompanyProfile, CompanyProfileInput } from '@fach/domain/companies/company-schemas';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/api-errors.ts';
import { invalidateResources } from '../../api/query-cache.ts';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';

const PROFILE_PATH = '/me/company-profile';
const PROFILE_QUERY_KEY = ['companies', 'detail', 'own'] as const;

export function useCompanyQuery(companyId: string): UseQueryResult<Company> {
  const { api } = useServices();
  return useApiQuery({
    queryKey: ['companies', 'detail', companyId],
    queryFn: () => api.get<Company>(`/companies/${companyId}`),
  });
}

/** Needs only the offer's id, so it runs in parallel with the offer's own request. */
export function useOfferCompanyQuery(offerId: string): UseQueryResult<Company> {
  const { api } = useServices();
  return useApiQuery({
    queryKey: ['companies', 'detail', 'offer', offerId],
    queryFn: () => api.get<Company>(`/offers/${offerId}/company`),
  });
}

/** The data is `null` until the company has saved its profile. */
export function useCompanyProfileQuery(): UseQueryResult<CompanyProfile | null> {
  const { api } = useServices();
  return useApiQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: () =>
      api.get<CompanyProfile>(PROFILE_PATH).catch((error: unknown) => {
        if (hasErrorCode(error, 'not_found')) return null;
        throw error;
      }),
  });
}

export function useSaveCompanyProfileMutation(): UseMutationResult<CompanyProfile, Error, CompanyProfileInput> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input) => api.put<CompanyProfile>(PROFILE_PATH, input),
    onSuccess: (profile) => {
      queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
      invalidateResources(queryClient, 'companies', 'offers');
    },
  });
}
