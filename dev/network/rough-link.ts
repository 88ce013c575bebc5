import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { seededRandom } from '../seeded-random.ts';

export interface Roughness {
  /** The same seed gives the same run of delays. */
  seed: number;
  /** The least and the most that the link adds to a round trip, in milliseconds. */
  delayMs: [least: number, most: number];
  /** Whether each write reaches the server twice. True unless given. */
  repeatsWrites?: boolean;
}

/** A request's method and path, such as `POST /tasks/4/accept`, or a pattern for them. */
type RequestName = string | RegExp;

/** Something that is to go wrong with the next request of that name. */
interface Fault {
  request: RequestName;
  leg: 'request' | 'reply';
  strike: () => Promise<void>;
}

const matches = (request: RequestName, name: string): boolean =>
  typeof request === 'string' ? request === name : request.test(name);

const sleep = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

/**
 * A poor mobile link, as a wrapper round an axios adapter. Requests and replies each wait a random
 * time, and so overtake one another. Each write is delivered twice, as when a phone sends it again
 * after a lost reply, and the app sees only the second reply.
 */
export class RoughLink {
  delayMs: Roughness['delayMs'];
  repeatsWrites: boolean;
  private readonly random: () => number;
  private faults: Fault[] = [];

  constructor(
    private readonly deliver: AxiosAdapter,
    { seed, delayMs, repeatsWrites = true }: Roughness,
  ) {
    this.delayMs = delayMs;
    this.repeatsWrites = repeatsWrites;
    this.random = seededRandom(seed);
  }

  readonly adapter = async (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    const { method = 'get', url = '' } = config;
    const name = `${method.toUpperCase()} ${url}`;
    await this.travel('request', name);
    if (this.repeatsWrites && method !== 'get') await this.deliver(config);
    const reply = await this.deliver(config);
    await this.travel('reply', name);
    return reply;
  };

  /** The next such request never reaches the server. Resolves when that has happened. */
  dropRequest(request: RequestName): Promise<void> {
    return this.cut('request', request);
  }

  /** The server acts on the next such request, but its reply is lost. Resolves when it has been. */
  loseReply(request: RequestName): Promise<void> {
    return this.cut('reply', request);
  }

  /** The reply to the next such request waits. Gives the function that lets it through. */
  holdReply(request: RequestName): () => void {
    let release = (): void => undefined;
    const released = new Promise<void>((resolve) => {
      release = resolve;
    });
    this.faults.push({ request, leg: 'reply', strike: () => released });
    return release;
  }

  private cut(leg: Fault['leg'], request: RequestName): Promise<void> {
    return new Promise((happened) => {
      const strike = (): Promise<never> => {
        happened();
        return Promise.reject(new Error('Network Error'));
      };
      this.faults.push({ request, leg, strike });
    });
  }

  private async travel(leg: Fault['leg'], name: string): Promise<void> {
    const [least, most] = this.delayMs;
    const oneWay = (least + this.random() * (most - least)) / 2;
    if (oneWay > 0) await sleep(oneWay);

    const fault = this.faults.find((each) => each.leg === leg && matches(each.request, name));
    this.faults = this.faults.filter((each) => each !== fault);
    await fault?.strike();
  }
}
