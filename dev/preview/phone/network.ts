import type { Network, Socket } from '@townbell/mobile/device/device';
import { getAdapter, type InternalAxiosRequestConfig } from 'axios';
import type { PhoneStore } from './state.ts';

/** The app sends these on its way to a save. */
const PREPARATIONS = ['/auth/refresh', '/media'];

const isSave = ({ method, url = '' }: InternalAxiosRequestConfig): boolean =>
  method !== 'get' && !PREPARATIONS.includes(url);

function failingSocket(): Socket {
  const socket = {
    onopen: null,
    onmessage: null,
    onclose: null as ((event: CloseEvent) => void) | null,
    send: (): void => undefined,
    close: (): void => undefined,
  };
  setTimeout(() => socket.onclose?.(new CloseEvent('close')));
  return socket;
}

/** The browser's own network, less what airplane mode and a lost reply take away. */
export function browserNetwork(serverUrl: string, state: PhoneStore): Network {
  const deliver = getAdapter('xhr');

  function requireSignal(): void {
    if (state.getState().isInAirplaneMode) throw new Error('Network Error');
  }

  return {
    serverUrl,

    async adapter(request) {
      requireSignal();
      const reply = await deliver(request);
      requireSignal();
      if (state.getState().losesNextReply && isSave(request)) {
        state.setState({ losesNextReply: false });
        throw new Error('Network Error');
      }
      return reply;
    },

    openSocket(url, accessToken) {
      if (state.getState().isInAirplaneMode) return failingSocket();
      // A browser's socket cannot send headers, so the dev server takes the token as a subprotocol.
      const socket = new WebSocket(url, accessToken);
      const stopWatching = state.subscribe(({ isInAirplaneMode }) => {
        if (isInAirplaneMode) socket.close();
      });
      socket.addEventListener('close', stopWatching);
      return socket;
    },

    async formWithFile(fields, { uri, name }) {
      const form = new FormData();
      for (const [field, value] of Object.entries(fields)) form.append(field, value);
      form.append('file', await (await fetch(uri)).blob(), name);
      return form;
    },
  };
}
