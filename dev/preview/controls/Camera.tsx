import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { BrowserPhone } from '../phone/browser-phone.ts';
import { findCodeOnOtherScreens } from '../phone/other-screens.ts';
import { Entry, Problem, Section, Switch } from './parts.tsx';

export function Camera({ phone: { state, codesInView } }: { phone: BrowserPhone }): ReactNode {
  const { allowsCamera } = useStore(state);
  const [problem, setProblem] = useState<string>();

  function scan(code: string): void {
    setProblem(
      codesInView.isEmpty ? 'The app is not scanning. Tap Check in on an event first.' : undefined,
    );
    codesInView.emit(code);
  }

  async function scanOtherScreen(): Promise<void> {
    const code = await findCodeOnOtherScreens();
    if (code) scan(code);
    else setProblem("No code is on show. Tap Show check-in code on a coordinator's phone.");
  }

  return (
    <Section title="Camera">
      <Switch
        label="Allow the camera"
        isOn={allowsCamera}
        onChange={(isOn) => state.setState({ allowsCamera: isOn })}
      />
      <Entry label="Text of a QR code" action="Scan" onEnter={scan} />
      <button onClick={() => void scanOtherScreen()}>Scan the code on another phone</button>
      <Problem text={problem} />
    </Section>
  );
}
