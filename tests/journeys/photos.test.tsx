import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render } from '@testing-library/react-native/pure';
import { Photo } from '@townbell/mobile/components/photos/Photo.tsx';
import { usePrefetchPhotos } from '@townbell/mobile/components/photos/use-photo';
import { PHOTO_TIMEOUT } from '@townbell/mobile/network/client';
import { SessionManagerContext, UserSessionContext } from '@townbell/mobile/session/context';
import { SessionManager } from '@townbell/mobile/session/session-manager';
import { aPhoto } from '../support/files.ts';
import { givenIncident } from '../support/reports.ts';
import { givenVolunteer } from '../support/users.ts';
import { ok } from '../support/world.ts';
import { phone, screen, seeLabel, tap, waitFor } from './app.tsx';
import { networkOf } from './network.ts';

let session;
let view;

afterEach(() => jest.useRealTimers());

const userSession = () => session.state.getState().userSession;

function SignedIn({ children }) {
  return (
    <SessionManagerContext value={session}>
      <UserSessionContext value={userSession()}>
        <QueryClientProvider client={userSession().queryClient}>{children}</QueryClientProvider>
      </UserSessionContext>
    </SessionManagerContext>
  );
}

function Prefetch({ url }) {
  usePrefetchPhotos([url]);
  return null;
}

let url;

beforeEach(async () => {
  const by = await givenVolunteer();
  const { id } = await givenIncident({ by, photoCount: 1 });
  ({ url } = await ok(by.upload('incident', id, await aPhoto())));
  session = new SessionManager(phone.device, networkOf(phone));
  await session.enter({ ...by.tokens, user: await ok(by.get('/me')) });
  view = render(<></>, { wrapper: SignedIn });
});

afterEach(() => {
  view.unmount();
  userSession().close();
});

const showPhoto = (source = url) => view.rerender(<Photo source={source} label="Sheet" />);

test("a photo from our server is shown from memory, and kept out of the image view's disk cache", async () => {
  showPhoto();

  expect((await seeLabel('Sheet')).props).toMatchObject({
    source: [{ uri: `data:image/jpeg;base64,${(await aPhoto()).toString('base64')}` }],
    cachePolicy: 'memory',
  });
});

test('a photo that was loaded ahead of time shows at once', async () => {
  view.rerender(<Prefetch url={url} />);
  await waitFor(() => expect(userSession().queryClient.isFetching()).toBe(0));

  showPhoto();

  expect(screen.queryByLabelText('Sheet')).not.toBeNull();
});

test('a photo that was seen before shows with no signal', async () => {
  showPhoto();
  await seeLabel('Sheet');
  view.rerender(<></>);
  userSession().queryClient.clear();
  phone.setSignal(false);

  showPhoto();

  await seeLabel('Sheet');
});

test('a photo that did not load can be tried again', async () => {
  phone.setSignal(false);
  showPhoto();
  await seeLabel('Sheet did not load. Retry');
  phone.setSignal(true);

  await tap('Sheet did not load. Retry');

  await seeLabel('Sheet');
});

test('a picture from another host that never arrives offers Retry', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  showPhoto('https://elsewhere.example/map.png');
  await seeLabel('Sheet');

  jest.advanceTimersByTime(PHOTO_TIMEOUT);

  await seeLabel('Sheet did not load. Retry');
});

test('a picture that has arrived stays past the time limit', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  showPhoto('https://elsewhere.example/map.png');
  fireEvent(await seeLabel('Sheet'), 'load', { nativeEvent: {} });

  await jest.advanceTimersByTimeAsync(2 * PHOTO_TIMEOUT);

  expect(screen.queryByLabelText('Sheet')).not.toBeNull();
});
