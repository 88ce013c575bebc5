import { useQuery } from '@tanstack/react-query';
import type {
  Credentials,
  PasswordReset,
  Registration,
  SignedIn,
  User,
} from '@townbell/contract/accounts';
import { CONSENT_VERSION } from '@townbell/contract/privacy';
import { useSessionManager, useUserSession } from '../session/context';
import { ME_KEY } from '../session/user-session';
import { useClientIds } from './client-ids';

/** The signed-in user. Always there, since the profile is saved with the sign-in. */
export function useMe(): User {
  const { api, savedUser } = useUserSession();
  return useQuery({
    queryKey: ME_KEY,
    queryFn: () => api.get<User>('/me'),
    initialData: savedUser,
    staleTime: Infinity,
  }).data;
}

function useEntry(path: string): (body: object) => Promise<void> {
  const session = useSessionManager();
  const withClientId = useClientIds();
  return (body) =>
    withClientId(body, async (clientId) =>
      session.enter(await session.publicApi.send<SignedIn>('post', path, { ...body, clientId })),
    );
}

export const useSignIn = (): ((credentials: Credentials) => Promise<void>) =>
  useEntry('/auth/login');

export function useRegister(): (registration: Registration) => Promise<void> {
  const enter = useEntry('/auth/register');
  return (registration) => enter({ ...registration, consentVersion: CONSENT_VERSION });
}

export const useResetPassword = (): ((reset: PasswordReset) => Promise<void>) =>
  useEntry('/auth/reset');

export function useChooseHomeUnit(): (unitId: string) => Promise<void> {
  const { api, queryClient, live } = useUserSession();
  return async (unitId) => {
    const user = await api.send<User>('put', '/me/home-unit', { unitId });
    // Nearly everything depends on the home unit, the socket's boards included.
    live.disconnect();
    await queryClient.cancelQueries({ queryKey: ME_KEY });
    queryClient.setQueryData(ME_KEY, user);
    void queryClient.invalidateQueries();
    live.connect();
  };
}
