import { Position as Coordinates } from '@townbell/contract/positions';
import type { SessionManager } from '@townbell/mobile/session/session-manager';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { STARTING_POSITION } from '../../device/stand-in-phone.ts';
import type { BrowserPhone } from '../phone/browser-phone.ts';
import type { PhoneState } from '../phone/state.ts';
import { Entry, Problem, Section } from './parts.tsx';
import { useVenues } from './use-venues.ts';

type Whereabouts = PhoneState['position'];

function describe(position: Whereabouts): string {
  if (position === 'refused') return 'Location is refused.';
  if (position === 'unavailable') return 'The phone cannot find its position.';
  return `The phone is at ${position.lat.toFixed(4)}, ${position.lng.toFixed(4)}.`;
}

interface Props {
  phone: BrowserPhone;
  session: SessionManager;
}

export function Position({ phone: { state }, session }: Props): ReactNode {
  const { position } = useStore(state);
  const [problem, setProblem] = useState<string>();
  const choices: { label: string; position: Whereabouts }[] = [
    ...useVenues(session).map(({ title, venue, lat, lng }) => ({
      label: `${title} (${venue})`,
      position: { ...STARTING_POSITION, lat, lng },
    })),
    { label: 'Ikeja, where it started', position: STARTING_POSITION },
    { label: 'No position found', position: 'unavailable' },
    { label: 'Location refused', position: 'refused' },
  ];

  function moveTo(next: Whereabouts): void {
    setProblem(undefined);
    state.setState({ position: next });
  }

  function moveToChoice(index: number): void {
    const choice = choices[index];
    if (choice) moveTo(choice.position);
  }

  function moveToTyped(text: string): void {
    const [lat, lng] = text.split(/[\s,]+/).map(parseFloat);
    const typed = Coordinates.safeParse({ lat, lng });
    if (typed.success) moveTo({ ...STARTING_POSITION, ...typed.data });
    else setProblem('Type a latitude and a longitude, such as 9.0579, 7.4951.');
  }

  return (
    <Section title="Position">
      <output>{describe(position)}</output>
      <select
        aria-label="Move to"
        value=""
        onChange={({ target }) => moveToChoice(Number(target.value))}
      >
        <option value="" disabled>
          Move to a venue, or lose the position
        </option>
        {choices.map(({ label }, index) => (
          <option key={index} value={index}>
            {label}
          </option>
        ))}
      </select>
      <Entry label="Latitude, longitude" action="Move" onEnter={moveToTyped} />
      <Problem text={problem} />
    </Section>
  );
}
