import type { User } from '@fach/domain/accounts/account-schemas';

/** The user on whose behalf a query or use case runs. */
export type Viewer = Pick<User, 'id' | 'role'>;
