import { useRouter } from 'expo-router';
import { useServices } from '../../services/services.ts';
import type { OfferAction } from './offer-action.ts';

/**
 * Returns a guard for an action on an offer. The guard returns true for a tradesperson. For a visitor it returns
 * false and opens sign-in, which leads back to the offer.
 */
export function useRequireTradesperson(): (action: OfferAction) => boolean {
  const router = useRouter();
  const { sessionStore } = useServices();

  return (action) => {
    const session = sessionStore.getSession();
    if (!session) router.navigate({ pathname: '/sign-in', params: action });
    return session?.user.role === 'tradesperson';
  };
}
