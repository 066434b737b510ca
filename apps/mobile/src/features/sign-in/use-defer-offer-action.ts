import type { User } from '@fach/domain/accounts/account-schemas';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { invalidateResources } from '../../api/query-cache.ts';
import { useShowError } from '../../api/use-show-error.ts';
import { getUserKind } from '../../navigation/route-access.ts';
import { useServices } from '../../services/services.ts';
import type { OfferAction } from './offer-action.ts';

/**
 * Returns a function that stores a visitor's action, which resumes once the user has signed in and has a role.
 * The caller must stay mounted until then.
 */
export function useDeferOfferAction(user: User | undefined): (action: OfferAction | undefined) => void {
  const router = useRouter();
  const { api, queryClient } = useServices();
  const userKind = getUserKind(user);
  const previousUserKindRef = useRef(userKind);
  const actionRef = useRef<OfferAction>(undefined);
  const saveOffer = useMutation({
    mutationFn: (offerId: string) => api.put(`/saved-offers/${offerId}`),
    onSuccess: () => invalidateResources(queryClient, 'offers'),
    onError: useShowError(),
  });

  const resumeAction = useEffectEvent(({ offerId, type }: OfferAction, needsProfile: boolean) => {
    function openOffer(): void {
      router.push(`/offers/${offerId}`);
      // Saving or leaving the form returns to the offer below it.
      if (needsProfile) router.push('/profile/edit');
    }

    if (type === 'save') {
      saveOffer.mutate(offerId, { onSettled: openOffer });
    } else {
      openOffer();
    }
  });

  useEffect(() => {
    const action = actionRef.current;
    const wasNewAccount = previousUserKindRef.current === 'newAccount';
    previousUserKindRef.current = userKind;
    if (action && userKind === 'tradesperson') {
      actionRef.current = undefined;
      resumeAction(action, wasNewAccount);
    }
  }, [userKind]);

  return (action) => {
    actionRef.current = action;
  };
}
