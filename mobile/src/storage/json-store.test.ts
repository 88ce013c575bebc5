import { memoryStorage } from '@townbell/dev/device/memory-storage';
import { beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { JsonStore } from './json-store';

beforeEach(() => void vi.spyOn(console, 'warn').mockReturnValue());

const valuesOn = async (store) => Object.fromEntries(await store.all());
const text = (length) => 'x'.repeat(length);

/** Storage that holds three replies of 10,000 characters, and has no room for more. */
async function givenFullStorage() {
  const storage = memoryStorage(41_000);
  const cache = new JsonStore(storage, 'cache:');
  const reply = (savedAt, essential) => ({ queryKey: [], data: text(10_000), savedAt, essential });
  await cache.put('essential', reply(1, true));
  await cache.put('newer', reply(3, false));
  await cache.put('older', reply(2, false));
  return storage;
}

test('a value is stored with its version', async () => {
  const storage = memoryStorage();

  await new JsonStore(storage, 'draft:').put('a', { note: 'Hello' });

  expect(JSON.parse(await storage.get('draft:a')).storageVersion).toBe(1);
});

test('a value that the first release stored, with no version, opens whole', async () => {
  const storage = memoryStorage();
  await storage.set('draft:a', '{"note":"Hello","version":3,"value":7}');

  expect(await valuesOn(new JsonStore(storage, 'draft:', z.object({})))).toEqual({
    a: { note: 'Hello', version: 3, value: 7 },
  });
});

const UNREADABLE = [
  ['cut short', '{"note":"Hel'],
  ['of the wrong shape', 'null'],
  ['from a later release', '{"storageVersion":2,"value":{}}'],
  ['too large for Android to read', JSON.stringify({ note: text(2_000_000) })],
];

test.each(UNREADABLE)('a value that is %s does not cost the others', async (_, json) => {
  const storage = memoryStorage();
  const store = new JsonStore(storage, 'draft:', z.object({}));
  await storage.set('draft:bad', json);
  await store.put('good', { note: 'Hello' });

  expect(await valuesOn(store)).toEqual({ good: { note: 'Hello' } });
});

test('a value that cannot be read is left in storage', async () => {
  const storage = memoryStorage();
  await storage.set('draft:bad', '{broken');

  await new JsonStore(storage, 'draft:').all();

  expect(await storage.get('draft:bad')).toBe('{broken');
});

test('full storage evicts the oldest ordinary reply, and no more than it must', async () => {
  const storage = await givenFullStorage();

  await new JsonStore(storage, 'outbox:').put('report', text(9000));

  expect(await storage.keys()).toEqual(['cache:essential', 'cache:newer', 'outbox:report']);
});

test('an essential reply gives way to unsent work once nothing else is left', async () => {
  const storage = await givenFullStorage();

  await new JsonStore(storage, 'outbox:').put('report', text(25_000));

  expect(await storage.keys()).toEqual(['outbox:report']);
});

test('an essential reply never gives way to another reply', async () => {
  const storage = await givenFullStorage();

  await expect(new JsonStore(storage, 'cache:').put('list', text(25_000))).rejects.toThrow(
    'is full',
  );

  expect(await storage.keys()).toContain('cache:essential');
});

test('a failure that is not about space evicts nothing', async () => {
  const storage = await givenFullStorage();
  storage.set = () => Promise.reject(new Error('Keystore busy'));

  await expect(new JsonStore(storage, 'outbox:').put('report', 'Fire')).rejects.toThrow('Keystore');

  expect(await storage.keys()).toHaveLength(3);
});
