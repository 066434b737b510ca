import type { User } from '@fach/domain/accounts/account-schemas';

export function getHomeRoute(user: User | undefined): { name: string; path: string } {
  if (!user) return { name: 'welcome', path: '/welcome' };
  if (!user.role) return { name: 'role', path: '/role' };
  return user.role === 'company' ? { name: '(company)', path: '/offers' } : { name: '(tradesperson)', path: '/jobs' };
}
