import { DarkTheme, DefaultTheme, type Theme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useLocaleSync } from '../features/accounts/use-locale-sync.ts';
import { useDependencies } from '../ports/dependencies.ts';
import { useColors } from '../ui/theme.ts';
import { ToastHost } from '../ui/toast.tsx';
import { RootStack } from './root-stack.tsx';

function useNavigationTheme(): Theme {
  const { primary, background, text, border, danger } = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { primary, background, text, border, card: background, notification: danger } };
}

export function RootLayout(): ReactNode {
  const { hideSplashScreen } = useDependencies();
  const theme = useNavigationTheme();
  useLocaleSync();
  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <RootStack />
      <ToastHost />
    </ThemeProvider>
  );
}
