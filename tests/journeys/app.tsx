import { toHaveDisplayValue, toHaveProp } from '@testing-library/react-native/matchers';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { formatInLagos } from '@townbell/contract/time';
import { memoryStorage } from '@townbell/dev/device/memory-storage';
import { StandInPhone } from '@townbell/dev/device/stand-in-phone';
import { App } from '@townbell/mobile/App.tsx';
import { startSession } from '@townbell/mobile/start';
import { aPhoto } from '../support/files.ts';
import { ok, world } from '../support/world.ts';
import { networkOf, newLink } from './network.ts';

// Importing this file gives each test a fresh server and a fresh phone.

expect.extend({ toHaveDisplayValue, toHaveProp });
configure({ asyncUtilTimeout: 20_000 });
// In development, React records a stack for every element. Jest would have each go 100 frames deep.
Error.stackTraceLimit = 10;

export { screen, waitFor };

export let phone;

/** The phone's link to the server. A test can have it drop a request, or lose or hold a reply. */
export let link;

export const dataUri = (bytes) =>
  `data:application/octet-stream;base64,${Buffer.from(bytes).toString('base64')}`;

const machineNow = Date.now;

beforeEach(async () => {
  globalThis.world = await globalThis.outside.startWorld();
  const { clockOffset } = world();
  Date.now = () => machineNow() + clockOffset;
  phone = new StandInPhone(memoryStorage(), async () => dataUri(await aPhoto()));
  link = newLink();
  // Replies and live events arrive when they will, as on a phone, and not inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  endApp();
  await world().stop();
});

export const see = async (text, options = undefined) =>
  (await screen.findAllByText(text, {}, options)).at(-1);

export const seeLabel = (label, options = undefined) => screen.findByLabelText(label, {}, options);

export const seeNoMore = (text) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

/** Presses the control of that name once it is enabled. With several, the topmost. */
export async function tap(name, touch = undefined) {
  const controls = await screen.findAllByRole(/^(button|tab|radio|checkbox|link)$/, {
    name,
    disabled: false,
    busy: false,
  });
  fireEvent.press(controls.at(-1), { nativeEvent: { ...touch } });
}

/** Types into each field, by its label. */
export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
  }
}

export async function pickTime(label, time) {
  await tap(label);
  await fill({ 'Lagos date and time': formatInLagos(time, 'yyyy-MM-dd HH:mm') });
  await tap('Done');
}

export async function takePhotos(count) {
  for (let taken = 1; taken <= count; taken += 1) {
    await tap('Take photo');
    await seeLabel(`Remove photo ${taken}`);
  }
}

export async function openMenu(entry) {
  await tap('Menu');
  await tap(entry);
}

let running;
let session;

/** Loads the app's JavaScript, unless the screens or the background task have already done so. */
const load = () => (session ??= startSession(phone.device, networkOf(phone, link)));

export function endApp() {
  running?.unmount();
  phone.scheduler.expire();
  running = undefined;
  session = undefined;
}

/** Has the system run the background task once. */
export function runBackgroundTask() {
  load();
  return phone.scheduler.run();
}

export function openApp() {
  running = render(<App session={load()} />);
}

/** Ends the app without warning and starts it again. */
export function restartApp() {
  endApp();
  openApp();
}

/** Opens the app on a phone where that user signed in earlier, and waits for Home. */
export async function openAppAs(caller) {
  endApp();
  const user = await ok(caller.get('/me'));
  await phone.device.storage.set('session:current', JSON.stringify({ ...caller.tokens, user }));
  openApp();
  await see('in your ward');
  return caller;
}

/** Waits until the phone has saved the reply to that path. */
export const phoneHasCached = (path) =>
  waitFor(async () => expect((await phone.device.storage.keys()).join()).toContain(`"${path}"`));

export const handedOff = (how) =>
  waitFor(() => {
    const handoff = phone.handedOff.findLast((each) => each.how === how);
    expect(handoff).toBeDefined();
    return handoff.what;
  });

/** The text of the file that the app last offered on the share sheet. */
export async function sharedText() {
  const { url, headers } = await handedOff('shareDownload');
  return (await globalThis.outside.fetch(url, { headers })).text();
}
