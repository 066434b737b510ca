import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { persistQueryCache } from '../api/cache-persistence.ts';
import { type Dependencies, DependenciesContext } from '../ports/dependencies.ts';
import { type Services, ServicesContext } from './services.ts';

interface AppProvidersProps {
  dependencies: Dependencies;
  services: Services;
  children: ReactNode;
}

export function AppProviders({ dependencies, services, children }: AppProvidersProps): ReactNode {
  const { network } = dependencies;
  const { i18n, queryClient, sessionStore } = services;

  // A layout effect runs before the screens subscribe to their queries.
  useLayoutEffect(() => network.subscribeToConnection((isOnline) => onlineManager.setOnline(isOnline)), [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(
    () => persistQueryCache(dependencies, queryClient, () => sessionStore.getSession()?.user.id),
    [dependencies, queryClient, sessionStore],
  );

  return (
    <DependenciesContext value={dependencies}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <GestureHandlerRootView>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </I18nextProvider>
      </ServicesContext>
    </DependenciesContext>
  );
}
