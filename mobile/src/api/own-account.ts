import type {
  ContactChoice,
  PasswordChange,
  PasswordProof,
  ProfileEdit,
  ResetCode,
  User,
} from '@townbell/contract/accounts';
import type { Done } from '@townbell/contract/common';
import { CONSENT_VERSION, type Operator } from '@townbell/contract/privacy';
import { useEffect, useState } from 'react';
import { logError } from '../device/log';
import { useSessionManager, useUserSession } from '../session/context';
import { ME_KEY } from '../session/user-session';
import { useMe } from './accounts';
import { useSend, useShareFile } from './sending';

interface AccountTools {
  readLatestDetails: () => Promise<User>;
  editDetails: (edit: ProfileEdit) => Promise<User>;
  changePassword: (change: PasswordChange) => Promise<Done>;
  makeRecoveryCode: (proof: PasswordProof) => Promise<ResetCode>;
  declineRecoveryCode: () => Promise<Done>;
  chooseContact: (choice: ContactChoice) => Promise<User>;
  signOutEverywhere: () => Promise<void>;
  agreeToNotice: () => Promise<User>;
  downloadData: () => Promise<void>;
  deleteAccount: (proof: PasswordProof) => Promise<void>;
}

export function useAccountTools(): AccountTools {
  const session = useSessionManager();
  const { api, queryClient } = useUserSession();
  const { id } = useMe();
  const send = useSend();
  const sendAndRefetchMe = useSend('me');
  const shareFile = useShareFile();
  return {
    async readLatestDetails() {
      const user = await api.get<User>('/me');
      queryClient.setQueryData(ME_KEY, user);
      return user;
    },
    editDetails: (edit) => sendAndRefetchMe('put', '/me', edit),
    changePassword: (change) => send('put', '/me/password', change),
    makeRecoveryCode: (proof) => sendAndRefetchMe('post', '/me/recovery-code', proof),
    declineRecoveryCode: () => sendAndRefetchMe('post', '/me/recovery-code/decline'),
    chooseContact: (choice) => sendAndRefetchMe('put', '/me/contact', choice),
    agreeToNotice: () =>
      sendAndRefetchMe('put', '/me/consent', { consentVersion: CONSENT_VERSION }),
    downloadData: () =>
      shareFile('/me/export', { fileName: 'townbell-my-data.json', mimeType: 'application/json' }),
    async signOutEverywhere() {
      await send('post', '/auth/logout-everywhere');
      await session.leave({ tone: 'good', text: 'You are signed out on every phone.' });
    },
    async deleteAccount(proof) {
      await send('delete', '/me', proof);
      await session.leaveDeletedAccount(id);
    },
  };
}

/** Who runs the service. It can be read before signing in, and is undefined with no signal. */
export function useOperator(): Operator | undefined {
  const { publicApi } = useSessionManager();
  const [operator, setOperator] = useState<Operator>();
  useEffect(
    () => void publicApi.get<Operator>('/operator').then(setOperator, logError),
    [publicApi],
  );
  return operator;
}
