import { formatInLagos } from '@townbell/contract/time';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { BrowserPhone } from '../phone/browser-phone.ts';
import { Section } from './parts.tsx';

export function HandedOff({ phone: { state } }: { phone: BrowserPhone }): ReactNode {
  const { handedOff } = useStore(state);
  return (
    <Section title="Shared and called">
      <div role="log" className="log">
        {handedOff.length === 0 && (
          <small>What the app shares, copies or dials will show here.</small>
        )}
        {handedOff.map(({ how, what, at }) => (
          <p key={`${at} ${how}`} className="item">
            <small>
              {how} at {formatInLagos(at, 'HH:mm')}
            </small>
            {what}
          </p>
        ))}
      </div>
    </Section>
  );
}
