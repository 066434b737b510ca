import type { Profile } from '@fach/domain/profiles/profile-schemas';
import type { LanguageSkill } from '@fach/domain/qualifications/languages';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { invalidateResources } from '../../api/query-cache.ts';
import { useShowError } from '../../api/use-show-error.ts';
import { useServices } from '../../services/services.ts';
import { useUpdateProfileMutation } from '../profiles/profile-queries.ts';

/** Adds a language to the user's profile, or changes its level. */
export function useAddLanguageMutation(): UseMutationResult<Profile, Error, LanguageSkill> {
  const { api, queryClient } = useServices();
  const { mutateAsync: updateProfile } = useUpdateProfileMutation();
  const showError = useShowError();
  return useMutation({
    mutationFn: async (skill) => {
      const { languages } = await api.get<Profile>('/me/tradesperson-profile');
      return updateProfile({ languages: [...languages.filter(({ language }) => language !== skill.language), skill] });
    },
    onSuccess: () => invalidateResources(queryClient, 'offers'),
    onError: (error) => showError(error),
  });
}
