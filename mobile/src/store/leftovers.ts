import type { Device } from '../device/device';
import { OUTBOX_PREFIX } from '../outbox/queue';
import { DRAFTS_PREFIX } from './drafts';
import { keysUnder, Shelf } from './shelf';

const UNSENT_WORK = [OUTBOX_PREFIX, DRAFTS_PREFIX];

/** Deletes the kept photos and documents that no member's draft or queued item mentions. */
export async function sweepFiles({ storage, files }: Device): Promise<void> {
  const unused = new Set(files.names());
  if (unused.size === 0) return;
  for (const prefix of UNSENT_WORK) {
    for (const key of await keysUnder(storage, prefix)) {
      const json = await storage.get(key);
      for (const name of unused) if (json?.includes(name)) unused.delete(name);
    }
  }
  for (const name of unused) files.remove(name);
}

/** For a member who has deleted their account. */
export async function eraseUnsentWork(device: Device, memberId: string): Promise<void> {
  for (const prefix of UNSENT_WORK)
    await new Shelf(device.storage, `${prefix}${memberId}:`).clear();
  await sweepFiles(device);
}
