import { Role, type Credentials, type SignedIn } from '@townbell/contract/accounts';
import { ROLE_LABELS } from '@townbell/mobile/components/roles';
import { messageOf } from '@townbell/mobile/network/api-error';
import type { SessionManager } from '@townbell/mobile/session/session-manager';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { LOGINS } from '../../demo/logins.ts';
import { Problem, Section } from './parts.tsx';

export function TestLogins({ session }: { session: SessionManager }): ReactNode {
  const { phase, userSession } = useStore(session.state);
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function signIn({ phone, email, password }: Credentials): Promise<void> {
    const credentials = { phone, email, password };
    setBusy(true);
    setProblem(undefined);
    try {
      await session.enter(
        await session.publicApi.send<SignedIn>('post', '/auth/login', credentials),
      );
    } catch (error) {
      setProblem(messageOf(error));
    }
    setBusy(false);
  }

  if (phase !== 'ready' || userSession) return null;
  return (
    <Section title="Sign in with a test login">
      <div className="choices">
        {Role.options.map((role) => (
          <button key={role} disabled={isBusy} onClick={() => void signIn(LOGINS[role])}>
            {ROLE_LABELS[role]}
          </button>
        ))}
      </div>
      <Problem text={problem} />
    </Section>
  );
}
