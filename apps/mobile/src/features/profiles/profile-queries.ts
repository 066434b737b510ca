import type { Profile, ProfileUpdate } from '@fach/domain/profiles/profile-schemas';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { invalidateResources } from '../../api/query-cache.ts';
import { useApiQuery } from '../../api/use-api-query.ts';
import { useServices } from '../../services/services.ts';

const PROFILE_PATH = '/me/tradesperson-profile';
const PROFILE_QUERY_KEY = ['profile', 'detail'] as const;

export function useProfileQuery(): UseQueryResult<Profile> {
  const { api, sessionStore } = useServices();
  return useApiQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: async () => {
      const profile = await api.get<Profile>(PROFILE_PATH);
      void sessionStore.updateTrades(profile.id, profile.trades);
      return profile;
    },
  });
}

export function useUpdateProfileMutation(): UseMutationResult<Profile, Error, ProfileUpdate> {
  const { api, queryClient, sessionStore } = useServices();
  return useMutation({
    // Updates of one scope run in order, so the last choice is the one that is stored.
    scope: { id: PROFILE_PATH },
    mutationFn: (update) => api.patch<Profile>(PROFILE_PATH, update),
    onSuccess: (profile) => {
      queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
      void sessionStore.updateTrades(profile.id, profile.trades);
      // An offer's distance and requirement match depend on the profile.
      invalidateResources(queryClient, 'offers');
    },
    // After a lost response, the server may have stored the update.
    onError: () => invalidateResources(queryClient, 'profile'),
  });
}
