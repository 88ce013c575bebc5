import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { BrowserPhone } from '../phone/browser-phone.ts';
import { Section, Switch } from './parts.tsx';

export function Signal({ phone: { state } }: { phone: BrowserPhone }): ReactNode {
  const { isInAirplaneMode, losesNextReply } = useStore(state);
  return (
    <Section title="Signal">
      <Switch
        label="Airplane mode"
        isOn={isInAirplaneMode}
        onChange={(isOn) => state.setState({ isInAirplaneMode: isOn })}
      />
      <Switch
        label="Lose the next reply"
        hint="The server saves, and the app never hears."
        isOn={losesNextReply}
        onChange={(isOn) => state.setState({ losesNextReply: isOn })}
      />
    </Section>
  );
}
