import type { Profile, ProfileUpdate } from '@fach/domain/profiles/profile-schemas';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';

const PROFILE_PATH = '/me/tradesperson-profile';
const PROFILE_QUERY_KEY = ['profile', 'detail'] as const;

export function useProfileQuery(): UseQueryResult<Profile> {
  const { api } = useServices();
  return useApiQuery({ queryKey: PROFILE_QUERY_KEY, queryFn: () => api.get<Profile>(PROFILE_PATH) });
}

export function useUpdateProfileMutation(): UseMutationResult<Profile, Error, ProfileUpdate> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (update) => api.patch<Profile>(PROFILE_PATH, update),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_QUERY_KEY, profile),
  });
}
