import type { User } from '@fach/domain/accounts/account-schemas';
import { useRouter } from 'expo-router';
import { useEffect, useRef } from 'react';
import { getHomeRoute } from './get-home-route.ts';

/** Leaves only the home screen after sign-in and sign-out. The route guards would keep public screens in the stack. */
export function useResetStackOnUserChange(user: User | undefined): void {
  const router = useRouter();
  const previousUserIdRef = useRef(user?.id);

  useEffect(() => {
    if (user?.id === previousUserIdRef.current) return;
    previousUserIdRef.current = user?.id;
    if (router.canDismiss()) router.dismissAll();
    router.dismissTo(getHomeRoute(user).path);
  }, [router, user]);
}
