import { memoryStorage } from '@townbell/dev/device/memory-storage';
import { expect, test, vi } from 'vitest';
import { Drafts } from './drafts';

const FORM = { name: 'ReportIncident' };
const PHOTO = { name: 'queue.jpg', type: 'image/jpeg' };

/** Starts a visit to the camera that never returns, as when Android ends the app. */
const endAppAtCamera = (storage) =>
  new Promise((atCamera) => {
    const trip = { form: FORM, field: 'photos', photos: [], room: 1 };
    void new Drafts(storage, 'amina').whileAtCamera(trip, () => new Promise(() => atCamera()));
  });

test('a form returns from the camera with its photo, though the phone is now full', async () => {
  vi.spyOn(console, 'warn').mockReturnValue();
  const storage = memoryStorage();
  await endAppAtCamera(storage);
  storage.set = () => Promise.reject(new Error('database or disk is full'));

  const drafts = new Drafts(storage, 'amina');
  const form = await drafts.resumeFromCamera({ recover: async () => [PHOTO] });
  expect(drafts.get(form)).toEqual({ photos: [PHOTO] });
});
