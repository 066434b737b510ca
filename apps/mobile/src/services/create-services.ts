import { createApiClient } from '../api/api-client.ts';
import { restoreQueryCache } from '../api/cache-persistence.ts';
import { createQueryClient } from '../api/create-query-client.ts';
import { getErrorMessage } from '../api/get-error-message.ts';
import { createUpdateStore } from '../features/app-update/update-store.ts';
import { loadSessionStore } from '../features/sign-in/session-store.ts';
import { createI18n } from '../i18n/create-i18n.ts';
import { loadLocale } from '../i18n/stored-locale.ts';
import type { Dependencies } from '../ports/dependencies.ts';
import { showToast } from '../ui/toast.tsx';
import type { Services } from './services.ts';

/** Reads only the device's storage, so the first screen never waits for the network. */
export async function createServices(dependencies: Dependencies): Promise<Services> {
  const i18n = await createI18n(await loadLocale(dependencies));

  function showError(error: unknown): void {
    showToast('error', getErrorMessage(error, i18n.t));
  }

  const queryClient = createQueryClient(dependencies.errorReporter, showError);
  const sessionStore = await loadSessionStore(dependencies, queryClient);
  const updateStore = createUpdateStore();
  const api = createApiClient({
    ...dependencies,
    getToken: () => sessionStore.getSession()?.token,
    onSessionRejected: (error) => {
      showError(error);
      void sessionStore.expireSession();
    },
    onUpdateRequired: updateStore.requireUpdate,
  });

  const session = sessionStore.getSession();
  if (session) {
    await restoreQueryCache(dependencies, queryClient, session.user.id);
  }
  return { i18n, sessionStore, updateStore, api, queryClient };
}
