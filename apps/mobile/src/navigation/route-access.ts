import type { User } from '@fach/domain/accounts/account-schemas';

/** A `visitor` has no session, and a `newAccount` has not chosen its role. */
type UserKind = 'visitor' | 'newAccount' | 'tradesperson' | 'company';

interface RouteGroup {
  userKinds: UserKind[];
  routeNames: string[];
}

/** Who may open each route of the root stack. A test fails for a route file that is missing here. */
export const ROUTE_GROUPS: RouteGroup[] = [
  {
    userKinds: ['visitor', 'newAccount', 'tradesperson', 'company'],
    routeNames: ['index', 'jobs/[id]', '+not-found'],
  },
  {
    userKinds: ['visitor'],
    routeNames: ['welcome', 'browse', 'sign-in'],
  },
  {
    // The screen itself redirects once the role is chosen.
    userKinds: ['newAccount', 'tradesperson', 'company'],
    routeNames: ['role'],
  },
  {
    userKinds: ['tradesperson'],
    routeNames: [
      '(tradesperson)',
      'cv',
      'documents/[id]',
      'documents/new',
      'offers/[id]/apply',
      'profile/edit',
      'profile/education/[id]',
      'profile/experience/[id]',
      'profile/languages',
      'profile/visibility',
      'qualifications/[code]',
    ],
  },
  {
    userKinds: ['company'],
    routeNames: [
      '(company)',
      'applications/[id]/note',
      'candidates/[id]',
      'company/edit',
      'company/verification',
      'offers/[id]/close',
      'offers/[id]/duplicate',
      'offers/[id]/edit',
      'offers/[id]/manage',
      'offers/new',
    ],
  },
  {
    userKinds: ['tradesperson', 'company'],
    routeNames: ['applications/[id]', 'applications/[id]/messages', 'blocks', 'notifications', 'settings'],
  },
  {
    userKinds: ['visitor', 'tradesperson', 'company'],
    routeNames: ['companies/[id]', 'offers/[id]/index', 'report'],
  },
];

export function getUserKind(user: User | undefined): UserKind {
  return user ? (user.role ?? 'newAccount') : 'visitor';
}
