import { DarkTheme, DefaultTheme, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useDeferredValue, useEffect, useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';
import { useLocaleSync } from '../features/accounts/use-locale-sync.ts';
import { UpdateScreen } from '../features/app-update/update-screen.tsx';
import { usePushHandling } from '../features/notifications/use-push-handling.ts';
import { DeferOfferActionContext } from '../features/sign-in/offer-action.ts';
import { useDeferOfferAction } from '../features/sign-in/use-defer-offer-action.ts';
import { useSession } from '../features/sign-in/use-session.ts';
import { useDependencies } from '../ports/dependencies.ts';
import { useServices } from '../services/services.ts';
import { useColors } from '../ui/theme.ts';
import { ToastHost } from '../ui/toast.tsx';
import { RootStack } from './root-stack.tsx';
import { useResetStackOnUserChange } from './use-reset-stack-on-user-change.ts';

function useNavigationTheme(): Theme {
  const { primary, background, text, border, danger } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { primary, background, text, border, card: background, notification: danger } };
}

export function RootLayout(): ReactNode {
  const { errorReporter, hideSplashScreen } = useDependencies();
  const { updateStore } = useServices();
  const theme = useNavigationTheme();
  const user = useSession()?.user;
  const isUpdateRequired = useSyncExternalStore(updateStore.subscribe, updateStore.isUpdateRequired);

  useLocaleSync();
  usePushHandling();

  // The route guards react to a new user first, then the stack is reset, and last a deferred action opens its offer.
  const deferredUser = useDeferredValue(user);
  useResetStackOnUserChange(deferredUser);
  const deferOfferAction = useDeferOfferAction(deferredUser);

  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);

  useEffect(() => {
    errorReporter.setUserId(user?.id);
  }, [errorReporter, user?.id]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <DeferOfferActionContext value={deferOfferAction}>
        {isUpdateRequired ? <UpdateScreen /> : <RootStack />}
      </DeferOfferActionContext>
      <ToastHost />
    </ThemeProvider>
  );
}
