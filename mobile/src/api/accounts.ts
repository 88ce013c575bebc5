import { useQuery } from '@tanstack/react-query';
import type {
  Credentials,
  PasswordReset,
  Registration,
  SignedIn,
  User,
} from '@townbell/contract/accounts';
import { useSession, useWorkspace } from '../store/context';
import { ME_KEY } from '../store/workspace';

/** The signed-in member. Always there, since the profile is saved with the sign-in. */
export function useMe(): User {
  const { api, savedUser } = useWorkspace();
  return useQuery({
    queryKey: ME_KEY,
    queryFn: () => api.get<User>('/me'),
    initialData: savedUser,
    staleTime: Infinity,
  }).data;
}

function useEntry(path: string): (body: object) => Promise<void> {
  const session = useSession();
  return async (body) => session.enter(await session.publicApi.send<SignedIn>('post', path, body));
}

export const useSignIn = (): ((credentials: Credentials) => Promise<void>) =>
  useEntry('/auth/login');

export const useRegister = (): ((registration: Registration) => Promise<void>) =>
  useEntry('/auth/register');

export const useResetPassword = (): ((reset: PasswordReset) => Promise<void>) =>
  useEntry('/auth/reset');

export function useChooseHomeUnit(): (unitId: string) => Promise<void> {
  const { api, queryClient, live } = useWorkspace();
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
