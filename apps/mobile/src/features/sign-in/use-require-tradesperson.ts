import { useRouter } from 'expo-router';
import { use } from 'react';
import { useServices } from '../../services/services.ts';
import { type OfferAction, SetPendingOfferActionContext } from './pending-offer-action.ts';

/**
 * Returns a guard for an action on an offer. The guard returns true for a tradesperson. For a visitor it returns
 * false and opens sign-in, which leads back to the offer.
 */
export function useRequireTradesperson(): (action: OfferAction) => boolean {
  const router = useRouter();
  const { sessionStore } = useServices();
  const setPendingAction = use(SetPendingOfferActionContext);

  return (action) => {
    const session = sessionStore.getSession();
    if (!session) {
      setPendingAction(action);
      router.navigate('/sign-in');
    }
    return session?.user.role === 'tradesperson';
  };
}
