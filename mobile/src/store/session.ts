import type { SignedIn } from '@townbell/contract/accounts';
import { createStore } from 'zustand/vanilla';
import { Api } from '../api/client';
import type { Device, Network } from '../device/device';
import { noteFault } from './faults';
import { sweepFiles } from './leftovers';
import { Shelf } from './shelf';
import { openWorkspace, type Workspace } from './workspace';

export interface SessionState {
  phase: 'starting' | 'failed' | 'ready';
  /** Undefined while nobody is signed in. */
  workspace: Workspace | undefined;
  online: boolean;
}

/** Who is signed in on this phone, and whether the server can be reached. */
export class Session {
  readonly state = createStore<SessionState>(() => ({
    phase: 'starting',
    workspace: undefined,
    online: true,
  }));
  /** For the calls that come before signing in. */
  readonly publicApi: Api;
  private readonly shelf: Shelf<SignedIn>;
  private readonly onReach = (online: boolean): void => this.state.setState({ online });

  constructor(
    readonly device: Device,
    private readonly network: Network,
  ) {
    this.publicApi = new Api({ network, onReach: this.onReach });
    this.shelf = new Shelf(device.storage, 'session:');
  }

  /** Opens the saved sign-in, if there is one. Needs no signal. */
  async restore(): Promise<void> {
    try {
      await sweepFiles(this.device);
      const saved = (await this.shelf.all()).get('current');
      if (saved) await this.open(saved);
      this.state.setState({ phase: 'ready' });
    } catch (error) {
      noteFault(error);
      this.state.setState({ phase: 'failed' });
    }
  }

  /** Follows the phone's signal and the app's comings and goings. Gives the function that stops. */
  watch(): () => void {
    let isInFront = true;
    const stopWatchingSignal = this.device.watchSignal((hasSignal) => {
      this.onReach(hasSignal);
      if (hasSignal && isInFront) this.workspace?.wake();
    });
    const stopWatchingForeground = this.device.watchForeground((inFront) => {
      isInFront = inFront;
      if (inFront) this.workspace?.wake();
      else this.workspace?.live.disconnect();
    });
    return () => {
      stopWatchingSignal();
      stopWatchingForeground();
      this.workspace?.close();
    };
  }

  async enter(signedIn: SignedIn): Promise<void> {
    await this.shelf.put('current', signedIn);
    await this.open(signedIn);
  }

  /** Signs out here at once, and on the server too if it can be reached. */
  async signOut(): Promise<void> {
    const farewell = new Api({ network: this.network, tokens: this.workspace?.api.tokens });
    await this.leave();
    farewell.send('post', '/auth/logout').catch(noteFault);
  }

  /** Clears the sign-in and what it downloaded. Unsent work waits for its member's return. */
  async leave(): Promise<void> {
    const { workspace, device } = this;
    if (!workspace) return;
    workspace.close();
    await workspace.cache.clear();
    await this.shelf.clear();
    this.state.setState({ workspace: undefined });

    await sweepFiles(device);
    await device.files.clearCaches();
    for (const { eventId } of await device.notifier.scheduled())
      await device.notifier.cancel(eventId);
  }

  private get workspace(): Workspace | undefined {
    return this.state.getState().workspace;
  }

  private async open(signedIn: SignedIn): Promise<void> {
    let saved = signedIn;
    const save = (change: Partial<SignedIn>): Promise<void> => {
      saved = { ...saved, ...change };
      return this.shelf.put('current', saved);
    };
    const workspace = await openWorkspace({
      device: this.device,
      network: this.network,
      signedIn,
      onReach: this.onReach,
      onRenewed: save,
      onProfile: (user) => void save({ user }).catch(noteFault),
      onEnded: () => void this.leave().catch(noteFault),
    });
    this.state.setState({ workspace });
    workspace.wake();
  }
}
