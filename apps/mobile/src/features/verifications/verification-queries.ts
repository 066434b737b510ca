import type { Verification, VerificationInput } from '@fach/domain/verifications/verification-schemas';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';

const VERIFICATION_PATH = '/me/verification';
const VERIFICATION_QUERY_KEY = ['companies', 'detail', 'verification'] as const;

export function useVerificationQuery(): UseQueryResult<Verification> {
  const { api } = useServices();
  return useApiQuery({ queryKey: VERIFICATION_QUERY_KEY, queryFn: () => api.get<Verification>(VERIFICATION_PATH) });
}

export function useRequestVerificationMutation(): UseMutationResult<Verification, Error, VerificationInput> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input) => api.put<Verification>(VERIFICATION_PATH, input),
    onSuccess: (verification) => queryClient.setQueryData(VERIFICATION_QUERY_KEY, verification),
  });
}
