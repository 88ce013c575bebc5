import type { Device, Storage } from '../device/device';
import { logError } from '../device/log';
import type { OutboxItem } from '../outbox/item';
import { OUTBOX_PREFIX, StoredItem } from '../outbox/queue';
import { DRAFTS_PREFIX, filesIn, StoredDraft } from '../storage/drafts';
import { JsonStore } from '../storage/json-store';
import { readUnder } from '../storage/stored-values';

/** By the key of each unreadable draft or queued item, the names of the files that may be its own. */
const SET_ASIDE_PREFIX = 'setAside:';

/** The files of every user's drafts and queued items, and the keys of those that cannot be read. */
async function readUnsentWork(
  storage: Storage,
): Promise<{ fileNames: Set<string>; unreadableKeys: string[] }> {
  const items = await readUnder<OutboxItem>(storage, OUTBOX_PREFIX, StoredItem);
  const drafts = await readUnder(storage, DRAFTS_PREFIX, StoredDraft);
  const files = [
    ...[...items.values.values()].flatMap((item) => [...item.files, ...filesIn(item.form?.values)]),
    ...[...drafts.values.values()].flatMap(filesIn),
  ];
  return {
    fileNames: new Set(files.map(({ name }) => name)),
    unreadableKeys: [...items.unreadableKeys, ...drafts.unreadableKeys],
  };
}

/**
 * Deletes the kept photos and documents that belong to no draft or queued item. One that cannot be
 * read cannot say which are its own, so it keeps all that had no owner when it was first found.
 */
export async function sweepFiles({ storage, files }: Device): Promise<void> {
  const names = files.names();
  if (names.length === 0) return;
  const { fileNames, unreadableKeys } = await readUnsentWork(storage);
  const ownerless = names.filter((name) => !fileNames.has(name));

  const setAside = new JsonStore<string[]>(storage, SET_ASIDE_PREFIX);
  const setAsideEarlier = await setAside.all();
  const spared = new Set(unreadableKeys.flatMap((key) => setAsideEarlier.get(key) ?? ownerless));
  for (const name of ownerless) if (!spared.has(name)) files.remove(name);

  for (const key of setAsideEarlier.keys())
    if (!unreadableKeys.includes(key)) await setAside.remove(key);
  for (const key of unreadableKeys)
    if (!setAsideEarlier.has(key)) await setAside.put(key, ownerless).catch(logError);
}

/** For a user who has deleted their account. */
export async function eraseUnsentWork(device: Device, userId: string): Promise<void> {
  for (const prefix of [OUTBOX_PREFIX, DRAFTS_PREFIX])
    await new JsonStore(device.storage, `${prefix}${userId}:`).clear();
  await sweepFiles(device);
}
