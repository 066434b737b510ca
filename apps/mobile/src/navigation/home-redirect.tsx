import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../features/sign-in/use-session.ts';
import { getHomeRoute } from './get-home-route.ts';

export function HomeRedirect(): ReactNode {
  return <Redirect href={getHomeRoute(useSession()?.user).path} />;
}
