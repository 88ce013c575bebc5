import { phone, waitFor } from './app.tsx';

const { random } = Math;

/** Phones spread a nationwide refetch over a minute, at random. This one gets the first seconds. */
export function beFirstToRefetch() {
  Math.random = () => random() / 20;
}

afterEach(() => {
  Math.random = random;
});

/** Waits until the reply that the phone has saved for that path contains `text`. */
export const phoneHasSaved = (path, text) =>
  waitFor(async () => {
    const { storage } = phone.device;
    const key = (await storage.keys()).find((each) => each.includes(`"${path}"`));
    expect(await storage.get(key)).toContain(text);
  });
