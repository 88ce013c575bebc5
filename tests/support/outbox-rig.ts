import { memoryStorage } from '@townbell/dev/device/memory-storage';
import { Api } from '@townbell/mobile/network/client';
import { Outbox } from '@townbell/mobile/outbox/outbox';
import { httpTransport } from '@townbell/mobile/outbox/transport';
import { ServerClock } from '@townbell/mobile/storage/server-clock';
import { FakeServer } from './fake-server.ts';

/** One phone's storage and files, and the outbox of whoever is signed in on it. */
export class OutboxRig {
  server = new FakeServer();
  storage = memoryStorage();
  kept = new Set();
  files = {
    remove: (name) => this.kept.delete(name),
    open: async ({ name }) => {
      if (!this.kept.has(name)) throw new Error(`There is no file ${name}.`);
      return name;
    },
  };

  get items() {
    return this.outbox.queue.items;
  }

  /** Ends the app without warning, and starts it signed in as that user. */
  async start(userId = 'amina') {
    this.outbox?.close();
    const api = new Api({ network: this.server.network, tokens: this.server.tokensFor(userId) });
    const { storage, files } = this;
    this.clock = new ServerClock(storage);
    this.outbox = new Outbox({
      storage,
      files,
      userId,
      transport: httpTransport(api, files),
      clock: this.clock,
      onAnswered: async () => undefined,
    });
    await Promise.all([this.clock.open(), this.outbox.open()]);
    this.outbox.tidy();
    this.outbox.sendNow();
  }

  photo(name) {
    this.kept.add(name);
    return { name, type: 'image/jpeg' };
  }

  /** A write whose photos are named after its words: `words.1`, `words.2`. */
  write(words, photoCount = 0, subject = undefined) {
    const files = Array.from({ length: photoCount }, (_, i) => this.photo(`${words}.${i + 1}`));
    return {
      kind: 'incident.create',
      subject,
      path: '/incidents',
      payload: { words },
      attach: { parentKind: 'incident', files },
    };
  }

  report(...details) {
    return this.outbox.add({ ...this.write(...details), form: {} });
  }
}
