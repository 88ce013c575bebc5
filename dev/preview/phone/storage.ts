import type { Storage } from '@townbell/mobile/device/device';
import { later } from '../../device/later.ts';

/** Begins every key in `localStorage` that is not the first phone's app's own. */
export const PREVIEW_PREFIX = 'preview:';

/** One phone's share of `localStorage`. The first phone's keys are just as the app names them. */
export function browserStorage(phoneNumber: number): Storage {
  const prefix = phoneNumber === 1 ? '' : `${PREVIEW_PREFIX}${phoneNumber}:app:`;
  const ownKeys = (): string[] =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length))
      .filter((key) => !key.startsWith(PREVIEW_PREFIX));
  return {
    get: (key) => later(() => localStorage.getItem(prefix + key)),
    keys: () => later(ownKeys),
    set: (key, value) => later(() => localStorage.setItem(prefix + key, value)),
    remove: (keys) => later(() => keys.forEach((key) => localStorage.removeItem(prefix + key))),
  };
}
