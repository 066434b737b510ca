import type { Session } from '@fach/domain/sign-in/sign-in-schemas';
import { useSyncExternalStore } from 'react';
import { useServices } from '../../services/services.ts';

export function useSession(): Session | null {
  const { sessionStore } = useServices();
  return useSyncExternalStore(sessionStore.subscribe, sessionStore.getSession);
}
