import { appLinkFor, looksLikeReferralCode } from '@townbell/contract/inviting';
import { useState, type ReactNode } from 'react';
import type { BrowserPhone } from '../phone/browser-phone.ts';
import { Entry, Problem, Section } from './parts.tsx';

export function Invitation({ phone }: { phone: BrowserPhone }): ReactNode {
  const [problem, setProblem] = useState<string>();

  function openInvitation(text: string): void {
    const code = text.split('/join/').at(-1) ?? '';
    if (!looksLikeReferralCode(code)) {
      setProblem('Paste a link that ends in /join/ and a code, or the code alone.');
      return;
    }
    setProblem(undefined);
    phone.state.setState({ isAppInFront: true });
    phone.links.emit(appLinkFor(code));
  }

  return (
    <Section title="Invitation">
      <Entry label="Link or referral code" action="Open" onEnter={openInvitation} />
      <Problem text={problem} />
    </Section>
  );
}
