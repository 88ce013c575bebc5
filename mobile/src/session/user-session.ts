import { hashKey, QueryClient } from '@tanstack/react-query';
import type { SignedIn, User } from '@townbell/contract/accounts';
import { SECOND } from '@townbell/contract/time';
import { CatchUp } from '../cache/catch-up';
import { followChanges } from '../cache/live-changes';
import { ReplyCache } from '../cache/reply-cache';
import { isOutdated, refreshTopics } from '../cache/topics';
import type { Device, Network } from '../device/device';
import { logError } from '../device/log';
import { Api, type ApiOptions } from '../network/client';
import { LiveLink } from '../network/live-link';
import { Outbox } from '../outbox/outbox';
import { httpTransport } from '../outbox/transport';
import { Drafts } from '../storage/drafts';
import { LastTold } from '../storage/last-told';
import { ServerClock } from '../storage/server-clock';
import { ReadMarkQueue } from './read-marks';

export const ME_KEY = ['me'];

/** All that belongs to one sign-in. Nothing in it outlives the sign-in or meets another's token. */
export interface UserSession {
  api: Api;
  clock: ServerClock;
  queryClient: QueryClient;
  cache: ReplyCache;
  outbox: Outbox;
  drafts: Drafts;
  live: LiveLink;
  readMarks: ReadMarkQueue;
  lastTold: LastTold;
  /** The profile as it was when the app started. */
  savedUser: User;
  /** Catches up, on coming to the front or regaining signal. */
  wake: () => void;
  close: () => void;
}

interface UserSessionOptions extends Pick<ApiOptions, 'onReach' | 'onRenewed' | 'onEnded'> {
  device: Device;
  network: Network;
  signedIn: SignedIn;
  onProfile: (user: User) => void;
  /** False while only the background task is running. */
  hasScreens: () => boolean;
}

function watchProfile(queryClient: QueryClient, listener: (user: User) => void): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (event.query.queryHash === hashKey(ME_KEY)) listener(event.action.data as User);
  });
}

export async function openUserSession({
  device,
  network,
  signedIn,
  onProfile,
  hasScreens,
  ...listeners
}: UserSessionOptions): Promise<UserSession> {
  const { user, ...tokens } = signedIn;
  const clock = new ServerClock(device.storage);
  const api = new Api({
    network,
    tokens,
    onServerTime: (time) => clock.noteContact(time),
    ...listeners,
  });

  // The phone's word on its signal is only a hint, so a request is always tried.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 30 * SECOND,
        gcTime: Infinity,
        refetchOnMount: (): boolean => !catchUp.isWaiting,
      },
    },
  });
  const catchUp = new CatchUp(queryClient);

  const cache = new ReplyCache(device.storage, user.id, queryClient);
  const drafts = new Drafts(device.storage, user.id);
  const readMarks = new ReadMarkQueue(device.storage, user.id, api);
  const lastTold = new LastTold(device.storage, user.id);
  const outbox = new Outbox({
    storage: device.storage,
    files: device.files,
    userId: user.id,
    transport: httpTransport(api, device.files),
    clock,
    async onAnswered({ topics }) {
      if (!hasScreens()) return 'outdated';
      await refreshTopics(queryClient, topics);
      // If the app was closed meanwhile, the refetch was cut short and saved nothing.
      return !hasScreens() || isOutdated(queryClient, topics) ? 'outdated' : undefined;
    },
  });
  await Promise.all([clock, cache, drafts, outbox, readMarks, lastTold].map((part) => part.open()));

  let { role } = user;
  watchProfile(queryClient, (profile) => {
    onProfile(profile);
    if (profile.role === role) return;
    // A former officer's phone must not go on showing reports from its cache.
    role = profile.role;
    void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' });
    Promise.all([cache.clear(), device.files.clearCaches()]).catch(logError);
  });

  /** Says that the app is open, which earns the daily points. The reply is the latest profile. */
  async function recordVisit(): Promise<void> {
    queryClient.setQueryData(ME_KEY, await api.send<User>('post', '/me/visit'));
  }

  const live = new LiveLink(network, {
    async beforeConnecting() {
      // The socket connects whenever the app comes to the front, so that is when a visit is due.
      await recordVisit();
      // Before all is refetched, or what was read with no signal would be new again.
      await readMarks.sendAll().catch(logError);
    },
    // The visit has just used this token, and renewed it if it had to.
    accessToken: () => api.tokens?.accessToken ?? '',
    onOpen() {
      outbox.tidy();
      outbox.sendNow();
      catchUp.refetchAll();
    },
    onFailed() {
      if (catchUp.isWaiting) catchUp.refetchStale();
    },
  });
  const stopFollowing = followChanges(live, queryClient);

  function wake(): void {
    outbox.sendNow();
    live.connect();
    if (live.state.getState().connected) catchUp.refetchStale();
    else catchUp.waitForSocket();
  }

  function close(): void {
    catchUp.stopWaiting();
    stopFollowing();
    live.disconnect();
    outbox.close();
    cache.close();
    api.close();
  }

  return {
    api,
    clock,
    queryClient,
    cache,
    outbox,
    drafts,
    live,
    readMarks,
    lastTold,
    savedUser: user,
    wake,
    close,
  };
}
