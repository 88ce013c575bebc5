import { SECOND } from '@townbell/contract/time';
import type { BackgroundWork, Device, Locator } from '@townbell/mobile/device/device';
import { logError } from '@townbell/mobile/device/log';
import { createElement } from 'react';
import { later } from '../../device/later.ts';
import { Listeners } from '../../device/listeners.ts';
import { BlankVideo, TypedDatePicker, Viewfinder } from '../../device/views.tsx';
import { openFiles } from './files.ts';
import { listingHandoff } from './handoff.ts';
import { listingNotifier, type Taps } from './notifier.ts';
import { openPhoneState, type PhoneStore } from './state.ts';
import { browserStorage } from './storage.ts';

/** A real phone waits 15 minutes or more between turns of the background task. */
export const BACKGROUND_TURN = 5 * SECOND;

/** The app is given `device`. The rest is for the controls. */
export interface BrowserPhone {
  number: number;
  device: Device;
  state: PhoneStore;
  taps: Taps;
  codesInView: Listeners<string>;
  links: Listeners<string>;
}

function locatorOf(state: PhoneStore): Locator {
  return {
    permission: () =>
      later(() => {
        const { position, wasAskedForLocation } = state.getState();
        if (position === 'refused') return 'refused';
        return wasAskedForLocation ? 'granted' : 'unasked';
      }),
    locate: () =>
      later(() => {
        state.setState({ wasAskedForLocation: true });
        return state.getState().position;
      }),
  };
}

/** The browser's own offline mode counts as well. */
function signalOf(state: PhoneStore): Listeners<boolean> {
  const signal = new Listeners<boolean>();
  const tell = (): void => signal.emit(navigator.onLine && !state.getState().isInAirplaneMode);
  addEventListener('online', tell);
  addEventListener('offline', tell);
  state.subscribe((now, before) => {
    if (now.isInAirplaneMode !== before.isInAirplaneMode) tell();
  });
  return signal;
}

const watchForeground = (state: PhoneStore, listener: (isInFront: boolean) => void): (() => void) =>
  state.subscribe((now, before) => {
    if (now.isAppInFront !== before.isAppInFront) listener(now.isAppInFront);
  });

function runWhileAway(state: PhoneStore, work: BackgroundWork): void {
  let turns: number | undefined;
  function takeTurn(): void {
    work(new Promise((resolve) => setTimeout(resolve, BACKGROUND_TURN))).catch(logError);
  }
  watchForeground(state, (isInFront) => {
    if (isInFront) clearInterval(turns);
    else turns = window.setInterval(takeTurn, BACKGROUND_TURN);
  });
}

/** Phones with different numbers share nothing, so each tab can be another person. */
export async function openBrowserPhone(number: number): Promise<BrowserPhone> {
  const state = openPhoneState(number);
  const taps: Taps = { onReminder: new Listeners(), onNotification: new Listeners() };
  const codesInView = new Listeners<string>();
  const links = new Listeners<string>();

  const device: Device = {
    ...(await openFiles(number, state)),
    storage: browserStorage(number),
    locator: locatorOf(state),
    notifier: listingNotifier(state, taps),
    handoff: listingHandoff(state),
    watchSignal: signalOf(state).add,
    watchForeground: (listener) => watchForeground(state, listener),
    watchLinks: links.add,
    scheduleInBackground: (work) => runWhileAway(state, work),
    tapFeedback: () => undefined,
    hideSplash: () => undefined,
    DatePicker: TypedDatePicker,
    KeepAwake: () => null,
    VideoPlayer: BlankVideo,
    Scanner: (props) =>
      createElement(Viewfinder, {
        ...props,
        codesInView,
        isAllowed: state.getState().allowsCamera,
      }),
  };
  return { number, device, state, taps, codesInView, links };
}
