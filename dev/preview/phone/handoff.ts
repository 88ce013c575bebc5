import type { Download, Handoff } from '@townbell/mobile/device/device';
import { later } from '../../device/later.ts';
import type { PhoneStore } from './state.ts';

const MOST_LISTED = 20;

async function save({ url, headers, fileName }: Download): Promise<void> {
  const reply = await fetch(url, { headers });
  if (!reply.ok) throw new Error(`The server answered ${reply.status}.`);
  const href = URL.createObjectURL(await reply.blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** Lists all that leaves the app. The browser also opens pages and saves files. */
export function listingHandoff(state: PhoneStore): Handoff {
  const list = (how: string, what: string): Promise<void> =>
    later(() =>
      state.setState(({ handedOff }) => ({
        handedOff: [{ how, what, at: Date.now() }, ...handedOff].slice(0, MOST_LISTED),
      })),
    );

  return {
    shareText: (message) => list('Shared', message),
    copy: (text) => list('Copied', text),
    dial: (phone) => list('Called', phone),
    openDirections: ({ lat, lng }) => list('Asked for directions', `${lat}, ${lng}`),
    showPlace: ({ lat, lng }) => list('Shown on a map', `${lat}, ${lng}`),
    openSettings: () => list('Opened', "The phone's settings"),
    async openPage(url) {
      await list('Opened', url);
      open(url);
    },
    async shareDownload(download) {
      if (state.getState().isInAirplaneMode) throw new Error('Network Error');
      await save(download);
      await list('Shared a file', download.fileName);
    },
  };
}
