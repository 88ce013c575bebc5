import { setMaxListeners } from 'node:events';
import { RoughLink } from '@townbell/dev/network/rough-link';
import { Platform } from 'react-native';
import { world } from '../support/world.ts';

const { outside } = globalThis;

const ROUGH = { seed: Number(process.env.LINK_SEED ?? 1), delayMs: [0, 80] };
const SMOOTH = { seed: 1, delayMs: [0, 0], repeatsWrites: false };

/** Each listens to the client's one abort signal. Node takes 11 for a leak, but Home starts more. */
const MOST_REQUESTS_IN_FLIGHT = 30;

/** A journey that runs under both presets meets both a rough link and a perfect one. */
export const newLink = () =>
  new RoughLink(outside.httpAdapter, Platform.OS === 'android' ? ROUGH : SMOOTH);

/** The real server over real sockets, for as long as the phone has signal. */
export function networkOf(phone, link = newLink()) {
  const sockets = new Set();
  phone.device.watchSignal((hasSignal) => {
    if (!hasSignal) for (const socket of sockets) socket.terminate();
  });

  return {
    serverUrl: world().url,

    async adapter(config) {
      if (!phone.hasSignal) throw new Error('Network Error');
      setMaxListeners(MOST_REQUESTS_IN_FLIGHT, config.signal);
      const reply = await link.adapter(config);
      phone.onReply?.(config.url);
      return reply;
    },

    openSocket(url, accessToken) {
      const socket = new (world().WebSocket)(url, {
        headers: { Authorization: `Bearer ${accessToken}` },
      });
      sockets.add(socket.on('error', () => sockets.delete(socket)));
      return socket;
    },

    async formWithFile(fields, { uri, name }) {
      const form = new outside.FormData();
      for (const [field, value] of Object.entries(fields)) form.append(field, value);
      form.append('file', await (await outside.fetch(uri)).blob(), name);
      return form;
    },
  };
}
