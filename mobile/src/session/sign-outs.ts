import { Tokens } from '@townbell/contract/accounts';
import { MINUTE } from '@townbell/contract/time';
import uuid from 'react-native-uuid';
import type { Network, Storage } from '../device/device';
import { logError } from '../device/log';
import { Api } from '../network/client';
import { JsonStore } from '../storage/json-store';

const RETRY_AFTER = MINUTE;

/** Sign-outs that the server has yet to hear of. Their tokens are kept for that alone. */
export class SignOutQueue {
  private readonly store: JsonStore<Tokens>;
  private readonly waiting = new Map<string, Tokens>();
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(
    storage: Storage,
    private readonly network: Network,
  ) {
    this.store = new JsonStore(storage, 'signOut:', Tokens);
  }

  /** Sends those left from before a restart, and keeps trying until `stop`. */
  async start(): Promise<void> {
    this.timer = setInterval(() => this.sendNow(), RETRY_AFTER);
    for (const [id, tokens] of await this.store.all()) this.waiting.set(id, tokens);
    this.sendNow();
  }

  stop(): void {
    clearInterval(this.timer);
  }

  async add(tokens: Tokens): Promise<void> {
    const id = uuid.v4();
    this.waiting.set(id, tokens);
    // Full storage must not keep anyone signed in.
    await this.store.put(id, tokens).catch(logError);
  }

  sendNow(): void {
    for (const [id, tokens] of this.waiting) this.send(id, tokens).catch(logError);
  }

  private async send(id: string, tokens: Tokens): Promise<void> {
    const onEnded = (): void => void this.remove(id).catch(logError);
    await new Api({ network: this.network, tokens, onEnded }).send('post', '/auth/logout');
    await this.remove(id);
  }

  private remove(id: string): Promise<void> {
    this.waiting.delete(id);
    return this.store.remove(id);
  }
}
