import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../features/sign-in/use-session.ts';
import { TYPOGRAPHY, useColors } from '../ui/theme.ts';
import { getHomeRoute } from './get-home-route.ts';

const WITHOUT_HEADER = { headerShown: false };

export function RootStack(): ReactNode {
  const colors = useColors();
  const user = useSession()?.user;
  const homeRoute = getHomeRoute(user).name;

  return (
    <Stack
      screenOptions={{
        title: '',
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
        headerTintColor: colors.text,
        headerTitleStyle: TYPOGRAPHY.heading,
      }}
    >
      <Stack.Screen name="index" options={WITHOUT_HEADER} />

      <Stack.Protected guard={!user} redirectTo={homeRoute}>
        <Stack.Screen name="welcome" options={WITHOUT_HEADER} />
        <Stack.Screen name="sign-in" />
      </Stack.Protected>

      <Stack.Protected guard={Boolean(user)} redirectTo={homeRoute}>
        <Stack.Screen name="role" />
      </Stack.Protected>

      <Stack.Protected guard={user?.role === 'tradesperson'} redirectTo={homeRoute}>
        <Stack.Screen name="(tradesperson)" options={WITHOUT_HEADER} />
        <Stack.Screen name="profile/edit" />
        <Stack.Screen name="offers/[id]/apply" options={{ presentation: 'modal' }} />
      </Stack.Protected>

      <Stack.Protected guard={user?.role === 'company'} redirectTo={homeRoute}>
        <Stack.Screen name="(company)" options={WITHOUT_HEADER} />
        <Stack.Screen name="company/edit" />
        <Stack.Screen name="offers/new" />
        <Stack.Screen name="offers/[id]/edit" />
        <Stack.Screen name="offers/[id]/manage" />
      </Stack.Protected>

      <Stack.Protected guard={Boolean(user?.role)} redirectTo={homeRoute}>
        <Stack.Screen name="offers/[id]/index" />
        <Stack.Screen name="applications/[id]" />
        <Stack.Screen name="settings" />
      </Stack.Protected>
    </Stack>
  );
}
