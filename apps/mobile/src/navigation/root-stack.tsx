import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSession } from '../features/sign-in/use-session.ts';
import { TYPOGRAPHY, useColors } from '../ui/theme.ts';
import { CloseModalButton } from './close-modal-button.tsx';
import { ErrorScreen } from './error-screen.tsx';
import { getHomeRoute } from './get-home-route.ts';
import { getUserKind, ROUTE_GROUPS } from './route-access.ts';

const WITHOUT_HEADER = { headerShown: false };

const SCREEN_OPTIONS: Record<string, NativeStackNavigationOptions> = {
  index: WITHOUT_HEADER,
  welcome: WITHOUT_HEADER,
  browse: WITHOUT_HEADER,
  '(tradesperson)': WITHOUT_HEADER,
  '(company)': WITHOUT_HEADER,
  'offers/[id]/apply': {
    presentation: 'modal',
    // The header of an iOS modal has no back button.
    headerLeft: Platform.OS === 'ios' ? () => <CloseModalButton /> : undefined,
  },
};

export function RootStack(): ReactNode {
  const colors = useColors();
  const user = useSession()?.user;

  return (
    <Stack
      unstable_screenErrorBoundary={ErrorScreen}
      screenOptions={{
        title: '',
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        headerTintColor: colors.text,
        headerTitleStyle: TYPOGRAPHY.heading,
      }}
    >
      {ROUTE_GROUPS.map(({ userKinds, routeNames }) => (
        <Stack.Protected
          key={userKinds.join()}
          guard={userKinds.includes(getUserKind(user))}
          redirectTo={getHomeRoute(user).name}
        >
          {routeNames.map((name) => (
            <Stack.Screen key={name} name={name} options={SCREEN_OPTIONS[name]} />
          ))}
        </Stack.Protected>
      ))}
    </Stack>
  );
}
