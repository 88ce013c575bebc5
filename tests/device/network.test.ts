import './fake-storage.ts';
import { files, keep } from '@townbell/mobile/device/files';
import { phoneNetwork } from '@townbell/mobile/device/phone-network';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { disk } from './fake-file-system.ts';

const network = phoneNetwork('https://townbell.test/');

test("an upload's file goes last, unsealed in memory and with a type", async () => {
  globalThis.FormData = PhoneFormData;
  disk.set('file:///a.jpg', Buffer.from('photo'));
  const file = { name: await keep('file:///a.jpg'), type: 'image/jpeg' };

  const form = await network.formWithFile(
    { clientId: 'c' },
    { ...file, uri: await files.open(file) },
  );

  expect(form.getParts()).toMatchObject([
    { fieldName: 'clientId' },
    {
      fieldName: 'file',
      uri: `data:image/jpeg;base64,${btoa('photo')}`,
      headers: { 'content-type': 'image/jpeg' },
    },
  ]);
});

test("the socket's token goes in a header, and not in its address", () => {
  globalThis.WebSocket = jest.fn();

  network.openSocket('wss://townbell.test/live', 'token');

  expect(WebSocket).toHaveBeenCalledWith('wss://townbell.test/live', undefined, {
    headers: { Authorization: 'Bearer token' },
  });
});
