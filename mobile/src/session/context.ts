import { createContext, use, type Context } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../device/device';
import type { Session } from './session-manager';
import type { Workspace } from './user-session';

export const SessionContext = createContext<Session | undefined>(undefined);
export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

function useProvided<Value>(context: Context<Value | undefined>, name: string): Value {
  const value = use(context);
  if (!value) throw new Error(`This component needs a ${name} above it.`);
  return value;
}

export const useSession = (): Session => useProvided(SessionContext, 'session');

/** Only for screens that a signed-in member sees. */
export const useWorkspace = (): Workspace => useProvided(WorkspaceContext, 'workspace');

export const useDevice = (): Device => useSession().device;

export const useIsOnline = (): boolean => useStore(useSession().state, (state) => state.online);
