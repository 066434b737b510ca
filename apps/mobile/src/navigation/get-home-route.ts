import type { User } from '@fach/domain/accounts/account-schemas';
import { getUserKind } from './route-access.ts';

const HOME_ROUTES = {
  visitor: { name: 'welcome', path: '/welcome' },
  newAccount: { name: 'role', path: '/role' },
  tradesperson: { name: '(tradesperson)', path: '/jobs' },
  company: { name: '(company)', path: '/offers' },
};

export function getHomeRoute(user: User | undefined): { name: string; path: string } {
  return HOME_ROUTES[getUserKind(user)];
}
