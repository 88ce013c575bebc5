import { ACCOUNT_DELETED, type SignedIn } from '@townbell/contract/accounts';
import type { RefusalBody } from '@townbell/contract/common';
import { createStore } from 'zustand/vanilla';
import type { Device, Network } from '../device/device';
import { logError } from '../device/log';
import { Api } from '../network/client';
import { isDelivered } from '../outbox/item';
import type { FormAddress } from '../storage/drafts';
import { JsonStore } from '../storage/json-store';
import { SignOutQueue } from './sign-outs';
import { eraseUnsentWork, sweepFiles } from './unused-files';
import { openUserSession, type UserSession } from './user-session';

interface SignOutNotice {
  tone: 'good' | 'caution';
  text: string;
}

export interface SessionState {
  /** Of the screens. It stays at `starting` while only the background task runs. */
  phase: 'starting' | 'failed' | 'ready';
  /** Undefined while nobody is signed in. */
  userSession: UserSession | undefined;
  online: boolean;
  isInFront: boolean;
  /** The form that was waiting for the camera when Android ended the app. */
  interruptedForm?: FormAddress;
  /** Why the last sign-in ended, when the user needs to be told. */
  signOutNotice?: SignOutNotice;
}

/** Who is signed in on this phone, and whether the server can be reached. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({
    phase: 'starting',
    userSession: undefined,
    online: true,
    isInFront: false,
  }));
  /** For the calls that come before signing in. */
  readonly publicApi: Api;
  private readonly store: JsonStore<SignedIn>;
  private readonly signOuts: SignOutQueue;
  /** How many of the app and the background task are using the sign-in. */
  private useCount = 0;
  private opening: Promise<void> | undefined;
  private readonly onReach = (online: boolean): void => this.state.setState({ online });

  constructor(
    readonly device: Device,
    readonly network: Network,
  ) {
    this.publicApi = new Api({ network, onReach: this.onReach });
    this.store = new JsonStore(device.storage, 'session:');
    this.signOuts = new SignOutQueue(device.storage, network);
  }

  /** Readies the app's screens, with the saved sign-in if there is one. Needs no signal. */
  async restore(): Promise<void> {
    try {
      await sweepFiles(this.device);
      await this.withUserSession((userSession) => this.show(userSession));
      this.state.setState({ phase: 'ready' });
    } catch (error) {
      logError(error);
      this.state.setState({ phase: 'failed' });
    }
  }

  /** Runs `work` with the one open sign-in, if anyone is signed in, and keeps it open meanwhile. */
  async withUserSession(work: (userSession: UserSession) => Promise<void>): Promise<void> {
    const release = this.keepOpen();
    try {
      this.opening ??= this.openSaved();
      await this.opening;
      if (this.userSession) await work(this.userSession);
    } finally {
      release();
    }
  }

  /** Follows the phone's signal and the app's comings and goings. Gives the function that stops. */
  watch(): () => void {
    const release = this.keepOpen();
    this.signOuts.start().catch(logError);
    this.state.setState({ isInFront: true });
    const stopWatchingSignal = this.device.watchSignal((hasSignal) => {
      this.onReach(hasSignal);
      if (hasSignal && this.state.getState().isInFront) this.wake();
    });
    const stopWatchingForeground = this.device.watchForeground((isInFront) => {
      this.state.setState({ isInFront });
      if (isInFront) this.wake();
      else this.userSession?.live.disconnect();
    });
    return () => {
      stopWatchingSignal();
      stopWatchingForeground();
      this.signOuts.stop();
      this.userSession?.live.disconnect();
      this.state.setState({ phase: 'starting', isInFront: false });
      release();
    };
  }

  async enter(signedIn: SignedIn): Promise<void> {
    await this.store.put('current', signedIn);
    await this.show(await this.open(signedIn));
  }

  /** Signs out here at once, and on the server as soon as it can be reached. */
  async signOut(): Promise<void> {
    const tokens = this.userSession?.api.tokens;
    if (tokens) await this.signOuts.add(tokens);
    await this.leave();
    this.signOuts.sendNow();
  }

  /** Clears the sign-in and what it downloaded. Unsent work waits for its user's return. */
  async leave(signOutNotice?: SignOutNotice): Promise<void> {
    const { userSession, device } = this;
    if (!userSession) return;
    userSession.close();
    await userSession.cache.clear();
    await this.store.clear();
    this.state.setState({ userSession: undefined, signOutNotice });

    await sweepFiles(device);
    await device.files.clearCaches();
    await device.notifier.dismissAll();
    for (const { eventId } of await device.notifier.scheduled())
      await device.notifier.cancel(eventId);
  }

  /** Only for when the server has said that the account is deleted. */
  async leaveDeletedAccount(userId: string): Promise<void> {
    this.userSession?.close();
    // The sign-in goes last, so that if the app is ended now, the next start finishes the job.
    await eraseUnsentWork(this.device, userId);
    await this.leave({
      tone: 'good',
      text: 'Your account is deleted, with all that this phone held for it.',
    });
  }

  private leaveBecause({ code, message }: RefusalBody['error'], userId: string): Promise<void> {
    if (code === ACCOUNT_DELETED) return this.leaveDeletedAccount(userId);
    const hasUnsent = this.userSession?.outbox.queue.items.some((item) => !isDelivered(item));
    return this.leave({
      tone: 'caution',
      text: hasUnsent ? `${message} Your unsent work is kept until you sign in here.` : message,
    });
  }

  private wake(): void {
    this.signOuts.sendNow();
    this.userSession?.wake();
  }

  private get userSession(): UserSession | undefined {
    return this.state.getState().userSession;
  }

  /** Gives the function that lets go. The last to let go closes the sign-in, ending its requests. */
  private keepOpen(): () => void {
    this.useCount += 1;
    return () => {
      this.useCount -= 1;
      if (this.useCount > 0) return;
      this.userSession?.close();
      this.opening = undefined;
      this.state.setState({ userSession: undefined });
    };
  }

  private async openSaved(): Promise<void> {
    try {
      const saved = (await this.store.all()).get('current');
      if (saved) this.state.setState({ userSession: await this.open(saved) });
    } catch (error) {
      this.opening = undefined;
      throw error;
    }
  }

  private async show(userSession: UserSession): Promise<void> {
    const interruptedForm = await userSession.drafts.resumeFromCamera(this.device.camera);
    this.state.setState({ phase: 'ready', userSession, interruptedForm, signOutNotice: undefined });
    userSession.wake();
  }

  private open(signedIn: SignedIn): Promise<UserSession> {
    const hasScreens = (): boolean => this.state.getState().phase === 'ready';
    let saved = signedIn;
    const save = (change: Partial<SignedIn>): Promise<void> => {
      saved = { ...saved, ...change };
      return this.store.put('current', saved);
    };
    return openUserSession({
      device: this.device,
      network: this.network,
      signedIn,
      onReach: this.onReach,
      onRenewed: save,
      onProfile: (user) => void save({ user }).catch(logError),
      hasScreens,
      // With no screen to say why, signing out waits until the app is next opened.
      onEnded: (reason) => {
        if (hasScreens()) this.leaveBecause(reason, signedIn.user.id).catch(logError);
      },
    });
  }
}
