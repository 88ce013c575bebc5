import type { Tokens } from '@townbell/contract/accounts';
import type { KeptFile, Network } from '@townbell/mobile/device/device';
import { Api } from '@townbell/mobile/network/client';
import { Outbox } from '@townbell/mobile/outbox/outbox';
import { httpTransport } from '@townbell/mobile/outbox/transport';
import { ServerClock } from '@townbell/mobile/storage/server-clock';
import { memoryStorage } from './memory-storage';

interface Options extends Pick<Network, 'serverUrl' | 'adapter'> {
  userId: string;
  tokens: Tokens;
  /** What every file on this phone holds. */
  photo: Blob;
}

/** The app's own HTTP client and outbox, running in Node with no screens. */
export async function openHeadlessPhone({
  serverUrl,
  adapter,
  userId,
  tokens,
  photo,
}: Options): Promise<{ api: Api; outbox: Outbox }> {
  const network: Network = {
    serverUrl,
    adapter,
    openSocket() {
      throw new Error('The outbox opens no socket.');
    },
    formWithFile(fields, { name }) {
      const form = new FormData();
      for (const [field, value] of Object.entries(fields)) form.append(field, value);
      form.append('file', photo, name);
      return Promise.resolve(form);
    },
  };
  const files = {
    open: ({ name }: KeptFile): Promise<string> => Promise.resolve(name),
    remove: (): void => undefined,
  };
  const storage = memoryStorage();
  const clock = new ServerClock(storage);
  const api = new Api({ network, tokens, onServerTime: (time) => clock.noteContact(time) });
  const outbox = new Outbox({
    storage,
    clock,
    files,
    userId,
    transport: httpTransport(api, files),
    onAnswered: () => Promise.resolve(undefined),
  });
  await outbox.open();
  return { api, outbox };
}
