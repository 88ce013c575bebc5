import { FakeServer } from '@townbell/tests/fake-server';
import { expect, test, vi } from 'vitest';
import { Api } from './client';

function givenApi() {
  const server = new FakeServer();
  const onEnded = vi.fn();
  return {
    server,
    onEnded,
    api: new Api({ network: server.network, tokens: server.tokensFor('amina'), onEnded }),
  };
}

function givenExpiredToken(fateOfRefresh = undefined) {
  const given = givenApi();
  given.server.generation += 1;
  given.server.fate = ({ path }) => (path === '/auth/refresh' ? fateOfRefresh : undefined);
  return given;
}

test('five calls that meet an expired token share one refresh, and all succeed', async () => {
  const { server, api } = givenExpiredToken();
  const paths = ['/a', '/b', '/c', '/d', '/e'];

  const replies = await Promise.all(paths.map((path) => api.get(path)));

  expect(replies.map(({ path }) => path)).toEqual(paths);
  expect(server.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
});

test.each(['lost', 'carrierPage', 500, 429])(
  'a refresh that fails as %s leaves the user signed in',
  async (fate) => {
    const { api, onEnded } = givenExpiredToken(fate);

    await expect(api.get('/home')).rejects.not.toMatchObject({ failure: 'refused' });

    expect(onEnded).not.toHaveBeenCalled();
  },
);

test('a refresh that the server refuses ends the sign-in', async () => {
  const { api, onEnded } = givenExpiredToken(401);

  await expect(api.get('/home')).rejects.toThrow();

  expect(onEnded).toHaveBeenCalledOnce();
});

test('an unchanged reply comes from memory after a 304', async () => {
  const { server, api } = givenApi();
  await api.get('/home');

  expect(await api.get('/home')).toEqual({ path: '/home' });
  expect(server.requests[1].headers['If-None-Match']).toBe('v1');
});

test.each(['https://elsewhere.test/photo', '//elsewhere.test/photo'])(
  'a signed address for %s is still on our server',
  async (path) => {
    const { url } = await givenApi().api.signed(path);

    expect(new URL(url).host).toBe('townbell.test');
  },
);

test.each([
  ['once', false, { progress: 0.75, event: { loaded: 750, total: 1000 } }],
  ['twice', true, { progress: 1, event: { loaded: 1500, total: 1000 } }],
])(
  "an upload's progress is true where each byte is counted %s",
  async (_, countsUploadsTwice, report) => {
    const server = new FakeServer();
    function adapter(config) {
      config.onUploadProgress?.(report);
      return server.network.adapter(config);
    }
    const network = { ...server.network, adapter, countsUploadsTwice };
    const api = new Api({ network, tokens: server.tokensFor('amina') });
    const onProgress = vi.fn();

    await api.upload('/media', {}, { name: 'a.jpg' }, onProgress);

    expect(onProgress).toHaveBeenCalledWith(0.75);
  },
);
