import { phoneNetwork } from '@townbell/mobile/device/phone-network';
import PhoneFormData from 'react-native/Libraries/Network/FormData';

const network = phoneNetwork('https://townbell.test/');

test("an upload's file goes last, by its URI and with a type", async () => {
  globalThis.FormData = PhoneFormData;

  const form = await network.formWithFile(
    { clientId: 'c' },
    { uri: 'file:///kept/a.jpg', name: 'a.jpg', type: 'image/jpeg' },
  );

  expect(form.getParts()).toMatchObject([
    { fieldName: 'clientId' },
    { fieldName: 'file', uri: 'file:///kept/a.jpg', headers: { 'content-type': 'image/jpeg' } },
  ]);
});

test("the socket's token goes in a header, and not in its address", () => {
  globalThis.WebSocket = jest.fn();

  network.openSocket('wss://townbell.test/live', 'token');

  expect(WebSocket).toHaveBeenCalledWith('wss://townbell.test/live', undefined, {
    headers: { Authorization: 'Bearer token' },
  });
});
