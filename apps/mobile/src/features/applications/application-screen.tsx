import type { ReactNode } from 'react';
import { useSession } from '../sign-in/use-session.ts';
import { ReceivedApplicationScreen } from './received-application-screen.tsx';
import { SentApplicationScreen } from './sent-application-screen.tsx';

export function ApplicationScreen(): ReactNode {
  return useSession()?.user.role === 'company' ? <ReceivedApplicationScreen /> : <SentApplicationScreen />;
}
