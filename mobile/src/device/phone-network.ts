import { Platform } from 'react-native';
import type { Network } from './device';

/** React Native's WebSocket takes headers, which the DOM's type for it does not show. */
type PhoneWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const phoneNetwork = (serverUrl: string): Network => ({
  serverUrl: serverUrl.replace(/\/+$/, ''),

  // Expo's fetch cannot send a file that is given by its URI.
  adapter: 'xhr',

  // React Native's ProgressRequestBody counts each chunk, and then each byte in it.
  countsUploadsTwice: Platform.OS === 'android',

  openSocket: (url, accessToken) =>
    new (WebSocket as PhoneWebSocket)(url, undefined, {
      headers: { Authorization: `Bearer ${accessToken}` },
    }),

  formWithFile(fields, { uri, name, type }) {
    const form = new FormData();
    for (const [field, value] of Object.entries(fields)) form.append(field, value);
    // React Native reads a part of this shape from its URI.
    form.append('file', { uri, name, type } as unknown as Blob);
    return Promise.resolve(form);
  },
});
