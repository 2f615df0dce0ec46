import type { UserSession } from '../services/session/userSession';
import { useSession } from './contexts';

/**
 * Returns a hook for an in-memory object, usually a zustand store, of which
 * each signed-in session has its own.
 */
export function defineSessionState<State>(
  createState: (session: UserSession) => State,
): () => State {
  const statesBySession = new WeakMap<UserSession, State>();
  function getState(session: UserSession): State {
    const state = statesBySession.get(session) ?? createState(session);
    statesBySession.set(session, state);
    return state;
  }
  return function useSessionState() {
    return getState(useSession());
  };
}
