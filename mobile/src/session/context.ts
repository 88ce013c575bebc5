import { createContext, use, type Context } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../device/device';
import type { SessionManager } from './session-manager';
import type { UserSession } from './user-session';

export const SessionManagerContext = createContext<SessionManager | undefined>(undefined);
export const UserSessionContext = createContext<UserSession | undefined>(undefined);

function useProvided<Value>(context: Context<Value | undefined>, name: string): Value {
  const value = use(context);
  if (!value) throw new Error(`This component needs a ${name} above it.`);
  return value;
}

export const useSessionManager = (): SessionManager =>
  useProvided(SessionManagerContext, 'session');

/** Only for screens that a signed-in user sees. */
export const useUserSession = (): UserSession => useProvided(UserSessionContext, 'user session');

export const useDevice = (): Device => useSessionManager().device;

export const useIsOnline = (): boolean =>
  useStore(useSessionManager().state, (state) => state.online);
