import { memoryStorage } from '@townbell/dev/device/memory-storage';
import { beforeEach, expect, test, vi } from 'vitest';
import { Drafts } from '../storage/drafts';
import { eraseUnsentWork, sweepFiles } from './unused-files';

let kept, storage, device;

beforeEach(() => {
  vi.spyOn(console, 'warn').mockReturnValue();
  kept = new Set(['sheet.jpg']);
  storage = memoryStorage();
  device = { storage, files: { names: () => [...kept], remove: (name) => kept.delete(name) } };
});

const SHEET = { name: 'sheet.jpg', type: 'image/jpeg' };
const saveDraft = (values) => new Drafts(storage, 'amina').save({ name: 'SubmitResult' }, values);

test('a photo in a draft is kept', async () => {
  await saveDraft({ photos: [SHEET] });

  await sweepFiles(device);

  expect(kept).toContain('sheet.jpg');
});

test('a photo of an item that the first release queued is kept', async () => {
  const item = { clientId: 'a', sequence: 1, madeAt: 1, path: '/results', words: 'sent' };
  await storage.set('outbox:amina:a', JSON.stringify({ ...item, files: [SHEET] }));

  await sweepFiles(device);

  expect(kept).toContain('sheet.jpg');
});

test('a file that a draft only mentions in its text is swept', async () => {
  await saveDraft({ description: 'I removed sheet.jpg', photos: [] });

  await sweepFiles(device);

  expect([...kept]).toEqual([]);
});

test.each(['draft:amina:form:a', 'outbox:amina:a'])(
  'the files that may belong to the unreadable %s outlast every sweep',
  async (key) => {
    await storage.set(key, '{broken');

    await sweepFiles(device);
    await sweepFiles(device);

    expect(kept).toContain('sheet.jpg');
  },
);

test('an unreadable item does not keep the files that are left over later', async () => {
  await storage.set('outbox:amina:a', '{broken');
  await sweepFiles(device);
  kept.add('retaken.jpg');

  await sweepFiles(device);

  expect([...kept]).toEqual(['sheet.jpg']);
});

test('deleting an account leaves nothing of its unreadable work', async () => {
  await storage.set('outbox:amina:a', '{broken');
  await sweepFiles(device);

  await eraseUnsentWork(device, 'amina');

  expect([...kept]).toEqual([]);
  expect(await storage.keys()).toEqual([]);
});
