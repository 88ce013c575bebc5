import type { SessionManager } from '@townbell/mobile/session/session-manager';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { BrowserPhone } from '../phone/browser-phone.ts';
import { Camera } from './Camera.tsx';
import { HandedOff } from './HandedOff.tsx';
import { Invitation } from './Invitation.tsx';
import { AwayScreen, Notifications } from './Notifications.tsx';
import { Position } from './Position.tsx';
import { Signal } from './Signal.tsx';
import { TestLogins } from './TestLogins.tsx';

/** From this width, preview.css leaves room beside the phone. */
const WIDE_WINDOW = 860;
const OPEN_HASH = '#controls';

const isOpen = (): boolean => location.hash === OPEN_HASH;
const toggle = (): void => location.replace(isOpen() ? '#' : OPEN_HASH);

function watchHash(listener: () => void): () => void {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

function toggleOnF2({ key }: KeyboardEvent): void {
  if (key === 'F2') toggle();
}

/** An open sheet takes the focus back whenever it hears that something else has it. */
function hideFocusFromSheets(event: FocusEvent): void {
  if (event.target instanceof Element && event.target.closest('.controls')) event.stopPropagation();
}

function addressOfPhone(number: number): string {
  const query = new URLSearchParams(location.search);
  query.set('phone', String(number));
  return `?${query.toString()}`;
}

interface Props {
  phone: BrowserPhone;
  session: SessionManager;
}

/** Beside the phone in a wide window. In a narrow one, there only after F2 or with `#controls`. */
export function Controls({ phone, session }: Props): ReactNode {
  const isBeside = useWindowDimensions().width >= WIDE_WINDOW;
  const wasOpened = useSyncExternalStore(watchHash, isOpen);

  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    addEventListener('keydown', toggleOnF2, options);
    addEventListener('focus', hideFocusFromSheets, options);
    return () => listening.abort();
  }, []);

  return (
    <>
      <AwayScreen phone={phone} />
      {(isBeside || wasOpened) && (
        <aside aria-label="Stand-in phone" className={isBeside ? 'controls beside' : 'controls'}>
          <header>
            <h1>Stand-in phone {phone.number}</h1>
            <a href={addressOfPhone(phone.number + 1)} target="_blank">
              Phone {phone.number + 1} ↗
            </a>
            {!isBeside && <button onClick={toggle}>Close</button>}
          </header>
          <div className="column">
            <TestLogins session={session} />
            <Signal phone={phone} />
            <Position phone={phone} session={session} />
            <Camera phone={phone} />
            <Invitation phone={phone} />
          </div>
          <div className="column">
            <HandedOff phone={phone} />
            <Notifications phone={phone} />
          </div>
        </aside>
      )}
    </>
  );
}
