import type { User } from '@fach/domain/accounts/account-schemas';
import type { Session } from '@fach/domain/sign-in/sign-in-schemas';
import type { QueryClient } from '@tanstack/react-query';
import { createPersister } from '../../api/cache-persistence.ts';
import type { Dependencies } from '../../ports/dependencies.ts';
import { removeAccountValues } from '../../services/account-storage.ts';
import { loadSession, removeSession, saveSession } from './stored-session.ts';

export interface SessionStore {
  getSession: () => Session | null;
  subscribe: (listener: () => void) => () => void;
  startSession: (session: Session) => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  updateTrades: (userId: string, trades: string[]) => Promise<void>;
  /** Removes the token and the cached responses and files. Drafts stay until the same user signs in again. */
  expireSession: () => Promise<void>;
  /** Removes everything that the account has stored on the device. */
  endSession: () => Promise<void>;
}

export async function loadSessionStore(dependencies: Dependencies, queryClient: QueryClient): Promise<SessionStore> {
  const { deviceFiles, storage } = dependencies;
  const listeners = new Set<() => void>();
  let session = await loadSession(dependencies);

  function setSession(nextSession: Session | null): void {
    session = nextSession;
    listeners.forEach((listener) => listener());
  }

  async function updateUser(user: User): Promise<void> {
    if (session?.user.id !== user.id) return;
    const updatedSession = { ...session, user };
    setSession(updatedSession);
    await saveSession(dependencies, updatedSession);
  }

  async function expireSession(): Promise<void> {
    if (!session) return;
    const persister = createPersister(storage, session.user.id);
    setSession(null);
    queryClient.clear();
    await removeSession(dependencies);
    await persister.removeClient();
    deviceFiles.deleteCachedFiles();
  }

  return {
    getSession: () => session,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async startSession(newSession) {
      await removeAccountValues(storage, newSession.user.id);
      await saveSession(dependencies, newSession);
      queryClient.clear();
      setSession(newSession);
    },
    updateUser,
    async updateTrades(userId, trades) {
      if (session?.user.id === userId && session.user.trades?.join() !== trades.join()) {
        await updateUser({ ...session.user, trades });
      }
    },
    expireSession,
    async endSession() {
      await expireSession();
      await removeAccountValues(storage);
    },
  };
}
