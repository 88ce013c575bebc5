import { QueryClient } from '@tanstack/react-query';
import { memoryStorage } from '@townbell/dev/device/memory-storage';
import { OutboxRig } from '@townbell/tests/outbox-rig';
import { expect, onTestFinished, test } from 'vitest';
import { ApiError } from '../network/api-error';
import { JsonStore } from '../storage/json-store';
import { ReplyCache } from './reply-cache';

const LARGE_REPLY = 'x'.repeat(100_000);

async function openCache(storage, userId = 'amina') {
  const queryClient = new QueryClient();
  await new ReplyCache(storage, userId, queryClient).open();
  return queryClient;
}

async function read(queryClient, name, keep = 'ordinary', reply = LARGE_REPLY) {
  await queryClient.prefetchQuery({ queryKey: [name], queryFn: () => reply, meta: { keep } });
  await new Promise(setImmediate);
}

async function fillCache(queryClient) {
  for (let i = 0; i < 40; i += 1) await read(queryClient, `list ${i}`);
}

const namesIn = (queryClient) =>
  queryClient
    .getQueryCache()
    .getAll()
    .map(({ queryKey }) => queryKey[0]);

test('200 queued reports and a full cache survive a restart', async () => {
  const rig = new OutboxRig();
  onTestFinished(() => rig.outbox.close());
  rig.server.fate = () => 'lost';
  await rig.start();
  await fillCache(await openCache(rig.storage));

  for (let i = 0; i < 200; i += 1) await rig.report(`${i} ${'x'.repeat(8000)}`);
  await rig.start();

  expect(rig.items).toHaveLength(200);
  expect(namesIn(await openCache(rig.storage))).toContain('list 39');
});

test('when storage is full, the cache gives way to a report', async () => {
  const storage = memoryStorage(150_000);
  await read(await openCache(storage), 'home');

  await new JsonStore(storage, 'outbox:').put('report', LARGE_REPLY);

  expect(await storage.keys()).toEqual(['outbox:report']);
});

test('what field work needs outlasts newer replies', async () => {
  const storage = memoryStorage();
  const queryClient = await openCache(storage);
  await read(queryClient, 'contests', 'essential');

  await fillCache(queryClient);

  const kept = namesIn(await openCache(storage));
  expect(kept.includes('contests')).toBe(true);
  expect(kept.includes('list 0')).toBe(false);
});

test('a reply too large for Android to read back is not saved', async () => {
  const storage = memoryStorage();

  await read(await openCache(storage), 'huge', 'ordinary', 'x'.repeat(2_000_000));

  expect(await storage.keys()).toEqual([]);
});

test("one user's cache is not another's", async () => {
  const storage = memoryStorage();

  await read(await openCache(storage, 'amina'), 'myReports');

  expect(namesIn(await openCache(storage, 'musa'))).toEqual([]);
});

test('a cache that cannot be read is dropped', async () => {
  const storage = memoryStorage();
  await storage.set('cache:amina:home', '{broken');

  await openCache(storage);

  expect(await storage.keys()).toEqual([]);
});

test('one unreadable reply does not cost the others', async () => {
  const storage = memoryStorage();
  await read(await openCache(storage), 'contests', 'essential');
  await storage.set('cache:amina:home', '{broken');

  expect(namesIn(await openCache(storage))).toEqual(['contests']);
});

const ARTICLE = ['news', '/news/4', {}];
const NEWS = ['news', '/news', {}];
const HOME = ['home', '/home', {}];

/** Saves an article with its lists, restarts, has the server refuse it, and restarts again. */
async function cacheAfterRefusal(code) {
  const storage = memoryStorage();
  const fetchInto = async (queryKey, queryFn) => {
    const queryClient = await openCache(storage);
    await queryClient.prefetchQuery({ queryKey, queryFn, meta: { keep: 'ordinary' } });
    await new Promise(setImmediate);
  };
  const rows = [{ id: '4' }, { id: '3' }];
  await fetchInto(ARTICLE, () => ({ id: '4' }));
  await fetchInto(NEWS, () => ({ pages: [{ items: rows }], pageParams: [null] }));
  await fetchInto(HOME, () => ({ news: rows, pinned: rows, tasks: rows }));
  await fetchInto(ARTICLE, () => Promise.reject(new ApiError('refused', { code, message: 'No.' })));
  return openCache(storage);
}

test.each(['notFound', 'forbidden'])('a read refused as %s leaves the cache', async (code) => {
  expect((await cacheAfterRefusal(code)).getQueryData(ARTICLE)).toBeUndefined();
});

test('a record that is gone leaves its saved list', async () => {
  const { pages } = (await cacheAfterRefusal('notFound')).getQueryData(NEWS);

  expect(pages).toEqual([{ items: [{ id: '3' }] }]);
});

test('an article that is gone leaves Home, and a task with the same id stays', async () => {
  expect((await cacheAfterRefusal('notFound')).getQueryData(HOME)).toEqual({
    news: [{ id: '3' }],
    pinned: [{ id: '3' }],
    tasks: [{ id: '4' }, { id: '3' }],
  });
});
