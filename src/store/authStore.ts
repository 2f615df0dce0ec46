import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthResponse } from '../services/api/generated';
import type { Services } from '../services/services';
import { eraseUserData } from '../services/session/eraseUserData';
import {
  closeUserSession,
  openUserSession,
  type UserSession,
} from '../services/session/userSession';
import {
  type Credentials,
  deleteCredentials,
  loadCredentials,
  saveCredentials,
} from '../services/storage/credentials';

export type SignOutReason = 'requested' | 'sessionExpired' | 'accountDeleted';

interface AuthState {
  isRestoring: boolean;
  /** Why the device's storage could not be opened. */
  restoreError: unknown;
  session: UserSession | null;
  signOutReason: SignOutReason | null;
  restoreSession(): Promise<void>;
  startSession(response: AuthResponse): Promise<void>;
  /** Only `accountDeleted` erases the user's data from the device. */
  endSession(reason: SignOutReason): Promise<void>;
}

export type AuthStore = StoreApi<AuthState>;

export function createAuthStore(services: Services): AuthStore {
  return createStore<AuthState>((set, get) => {
    const openSession = ({ token, userId }: Credentials) =>
      openUserSession(services, userId, {
        token,
        onUnauthorized(error) {
          // A late response to an earlier session must not end the current one.
          if (get().session?.authorization.token === token) {
            void get().endSession(
              error.code === 'account_deleted'
                ? 'accountDeleted'
                : 'sessionExpired',
            );
          }
        },
      });

    return {
      isRestoring: true,
      restoreError: null,
      session: null,
      signOutReason: null,

      async restoreSession() {
        try {
          const credentials = await loadCredentials(services);
          const session = credentials && (await openSession(credentials));
          set({ session, isRestoring: false, restoreError: null });
        } catch (restoreError) {
          set({ isRestoring: false, restoreError });
        }
      },

      async startSession({ token, user }) {
        const credentials = { token, userId: user.id };
        const session = await openSession(credentials);
        await session.syncEngine.adoptAccount(user);
        await saveCredentials(services, credentials);
        set({ session, signOutReason: null });
      },

      async endSession(reason) {
        const { session } = get();
        if (!session) {
          return;
        }
        set({ session: null, signOutReason: reason });
        await closeUserSession(session);
        if (reason === 'accountDeleted') {
          await eraseUserData(services, session.userId);
        }
        // The credentials go last: an interrupted erasure resumes at the next 401.
        await deleteCredentials(services);
        if (reason !== 'sessionExpired') {
          await services.reminders.cancelAll();
        }
      },
    };
  });
}
