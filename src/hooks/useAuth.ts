import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createApiClient } from '../services/api/client';
import {
  confirmPasswordReset,
  logIn,
  type LoginRequest,
  type PasswordResetConfirmation,
  requestPasswordReset,
  signUp,
} from '../services/api/generated';
import { useAuthStore, useServices } from '../store/contexts';

/** The state and actions of a user who is not signed in. */
export function useAuth() {
  const { api } = useServices();
  const { startSession, restoreSession, restoreError, signOutReason } =
    useStore(useAuthStore());
  const client = useMemo(() => createApiClient(api), [api]);
  return {
    signOutReason,
    restoreError,
    restoreSession,
    signIn: async (body: LoginRequest) =>
      startSession((await logIn({ client, body })).data),
    signUp: async (body: LoginRequest) =>
      startSession((await signUp({ client, body })).data),
    requestResetCode: (email: string) =>
      requestPasswordReset({ client, body: { email } }),
    resetPassword: async (body: PasswordResetConfirmation) =>
      startSession((await confirmPasswordReset({ client, body })).data),
  };
}
