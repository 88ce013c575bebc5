import { phone, waitFor } from './app.tsx';

/** Waits until a reply that the phone has saved, under a key containing `keyPart`, has that text. */
export const phoneHasSaved = (keyPart, text) =>
  waitFor(async () => {
    const { storage } = phone.device;
    const keys = (await storage.keys()).filter((key) => key.includes(keyPart));
    expect((await Promise.all(keys.map((key) => storage.get(key)))).join()).toContain(text);
  });

/** The signal goes just as the reply to that request arrives, so nothing can be refetched. */
export function loseSignalAfter(pathEnd) {
  phone.onReply = (url) => url.endsWith(pathEnd) && phone.setSignal(false);
}
