import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import { createContext, use } from 'react';
import type { ApiClient } from '../api/api-client.ts';
import type { UpdateStore } from '../features/app-update/update-store.ts';
import type { SessionStore } from '../features/sign-in/session-store.ts';

/** The app's long-lived objects, built from its dependencies at launch. */
export interface Services {
  i18n: i18n;
  sessionStore: SessionStore;
  updateStore: UpdateStore;
  api: ApiClient;
  queryClient: QueryClient;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
