import type { Device, Download, Network, Storage } from '@townbell/mobile/device/device';
import { getDocumentAsync } from 'expo-document-picker';
import { later } from '../device/later.ts';
import { StandInPhone } from '../device/stand-in-phone.ts';

export const browserNetwork = (serverUrl: string): Network => ({
  serverUrl,
  adapter: 'xhr',
  // A browser's socket cannot send headers, so the dev server takes the token as a subprotocol.
  openSocket: (url, accessToken) => new WebSocket(url, accessToken),
  async formWithFile(fields, { uri, name }) {
    const form = new FormData();
    for (const [field, value] of Object.entries(fields)) form.append(field, value);
    form.append('file', await (await fetch(uri)).blob(), name);
    return form;
  },
});

const browserStorage: Storage = {
  get: (key) => Promise.resolve(localStorage.getItem(key)),
  keys: () => Promise.resolve(Object.keys(localStorage)),
  set: (key, value) => later(() => localStorage.setItem(key, value)),
  remove: (keys) => later(() => keys.forEach((key) => localStorage.removeItem(key))),
};

function drawPhoto(): Promise<string> {
  const canvas = Object.assign(document.createElement('canvas'), { width: 800, height: 600 });
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('This browser cannot draw.');
  pen.fillStyle = `hsl(${Math.random() * 360} 35% 55%)`;
  pen.fillRect(0, 0, 800, 600);
  Object.assign(pen, { fillStyle: 'white', font: '72px sans-serif', textAlign: 'center' });
  pen.fillText('Sample photo', 400, 320);
  return Promise.resolve(canvas.toDataURL('image/jpeg'));
}

async function download({ url, headers, fileName }: Download): Promise<void> {
  const href = URL.createObjectURL(await (await fetch(url, { headers })).blob());
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

/** The stand-in phone, with what a browser can really do put in. */
export function browserDevice(): Device {
  const phone = new StandInPhone(browserStorage, drawPhoto);
  addEventListener('online', () => phone.setSignal(true));
  addEventListener('offline', () => phone.setSignal(false));

  return {
    ...phone.device,
    handoff: {
      ...phone.device.handoff,
      shareDownload: download,
      openPage: (url) => later(() => void open(url)),
    },
    async pickDocument(types) {
      const picked = (await getDocumentAsync({ type: types })).assets?.[0];
      return picked && { ...phone.keep(picked.uri, picked.mimeType ?? ''), label: picked.name };
    },
  };
}
