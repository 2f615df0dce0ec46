import { type Context, createContext, useContext } from 'react';

import type { Services } from '../services/services';
import type { UserSession } from '../services/session/userSession';
import type { AuthStore } from './authStore';

export const ServicesContext = createContext<Services | null>(null);
export const AuthStoreContext = createContext<AuthStore | null>(null);
export const SessionContext = createContext<UserSession | null>(null);

function useRequiredContext<Value>(
  context: Context<Value | null>,
  name: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`${name} has no provider above this component`);
  }
  return value;
}

export const useServices = () =>
  useRequiredContext(ServicesContext, 'ServicesContext');
export const useAuthStore = () =>
  useRequiredContext(AuthStoreContext, 'AuthStoreContext');
export const useSession = () =>
  useRequiredContext(SessionContext, 'SessionContext');
