import type { User } from '@fach/domain/accounts/account-schemas';
import type { Session } from '@fach/domain/sign-in/sign-in-schemas';
import type { Dependencies } from '../../ports/dependencies.ts';

const TOKEN_KEY = 'session-token';
const USER_KEY = 'session-user';

type Stores = Pick<Dependencies, 'storage' | 'secureStore'>;

export async function loadSession({ storage, secureStore }: Stores): Promise<Session | null> {
  const userJson = await storage.getItem(USER_KEY);
  if (userJson === null) {
    // On iOS the secure store survives a reinstallation, and `storage` does not.
    await secureStore.removeItem(TOKEN_KEY);
    return null;
  }
  // Android rejects if the token's key is lost, such as after a restore from a backup. The user then signs in again.
  const token = await secureStore.getItem(TOKEN_KEY).catch(() => null);
  return token === null ? null : { token, user: JSON.parse(userJson) as User };
}

export async function saveSession({ storage, secureStore }: Stores, { token, user }: Session): Promise<void> {
  await secureStore.setItem(TOKEN_KEY, token);
  await storage.setItem(USER_KEY, JSON.stringify(user));
}

export async function removeSession({ storage, secureStore }: Stores): Promise<void> {
  await storage.removeItem(USER_KEY);
  await secureStore.removeItem(TOKEN_KEY);
}
