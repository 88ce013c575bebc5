import type { Tokens } from '@townbell/contract/accounts';
import { RefusalBody, SERVER_HEADER } from '@townbell/contract/common';
import { MINUTE, SECOND } from '@townbell/contract/time';
import {
  create,
  type AxiosInstance,
  type AxiosProgressEvent,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { KeptFile, Network } from '../device/device';
import { ApiError, unreachable } from './api-error';

const REQUEST_TIMEOUT = 30 * SECOND;
/** A timeout covers the whole download, and a large photo takes this long at 50 kbit/s. */
export const PHOTO_TIMEOUT = 2 * MINUTE;
/** On Android a timeout covers the whole upload, and 10 MB takes this long at 50 kbit/s. */
const UPLOAD_TIMEOUT = 30 * MINUTE;
/** An upload that has made no progress for this long is on a dead link. */
const UPLOAD_STALL = 3 * MINUTE;
/** An access token lasts 15 minutes. */
const TOKEN_IS_FRESH_FOR = 10 * MINUTE;
const REMEMBERED_REPLIES = 100;
const WORTH_RETRYING = [408, 429];

export type WriteMethod = 'post' | 'put' | 'delete';

export interface ApiOptions {
  network: Network;
  tokens?: Tokens;
  /** Told after each request whether our server answered. */
  onReach?: (reached: boolean) => void;
  /** Told the server's time at each of its replies. */
  onServerTime?: (time: number) => void;
  onRenewed?: (tokens: Tokens) => Promise<void>;
  /** The server has refused to renew this sign-in. */
  onEnded?: (reason: RefusalBody['error']) => void;
}

/** The one way to the server. It resolves with a reply's body, or rejects with an ApiError. */
export class Api {
  tokens: Tokens | undefined;
  private readonly http: AxiosInstance;
  private readonly closing = new AbortController();
  private readonly lastReplies = new Map<string, { etag: string; data: unknown }>();
  /** When the access token was issued, by the phone's clock. Unknown for one that was saved. */
  private renewedAt = -Infinity;
  private renewal: Promise<void> | undefined;

  constructor(private readonly options: ApiOptions) {
    this.tokens = options.tokens;
    this.http = create({
      baseURL: options.network.serverUrl,
      allowAbsoluteUrls: false,
      adapter: options.network.adapter,
      timeout: REQUEST_TIMEOUT,
      signal: this.closing.signal,
      validateStatus: null,
      // The server does not read it, and users pay for each byte.
      headers: { Accept: false },
      // A body that was cut off must fail, not pass as text.
      responseType: 'json',
      transitional: { silentJSONParsing: false },
    });
  }

  /** A token that is not about to expire, for a request that cannot simply be made again. */
  async freshAccessToken(): Promise<string> {
    const age = Date.now() - this.renewedAt;
    if (this.tokens && (age < 0 || age > TOKEN_IS_FRESH_FOR)) await this.renewOnce(this.tokens);
    return this.tokens?.accessToken ?? '';
  }

  /** For what a native module fetches. The address is always our server's, whatever `path` is. */
  async signed(path: string): Promise<{ url: string; headers: Record<string, string> }> {
    return {
      url: this.http.getUri({ url: path }),
      headers: { Authorization: `Bearer ${await this.freshAccessToken()}` },
    };
  }

  /** A reply that has not changed since last time costs only its headers. */
  async get<Body>(path: string, params?: object): Promise<Body> {
    const key = this.http.getUri({ url: path, params });
    const last = this.lastReplies.get(key);
    const reply = await this.request({
      url: path,
      params,
      headers: { 'If-None-Match': last?.etag },
    });
    if (reply.status === 304) return last?.data as Body;

    if (this.lastReplies.size >= REMEMBERED_REPLIES) this.lastReplies.clear();
    const etag: unknown = reply.headers.etag;
    if (typeof etag === 'string') this.lastReplies.set(key, { etag, data: reply.data });
    return reply.data as Body;
  }

  async getBytes(path: string): Promise<Uint8Array> {
    const reply = await this.request({
      url: path,
      responseType: 'arraybuffer',
      timeout: PHOTO_TIMEOUT,
    });
    return new Uint8Array(reply.data as ArrayBuffer);
  }

  async send<Body>(
    method: WriteMethod,
    path: string,
    data: object = {},
    headers?: Record<string, string>,
  ): Promise<Body> {
    return (await this.request({ method, url: path, data, headers })).data as Body;
  }

  async upload<Body>(
    path: string,
    fields: Record<string, string>,
    file: KeptFile & { uri: string },
    onProgress?: (fraction: number) => void,
  ): Promise<Body> {
    // An expired token would be found out only once the whole file had gone.
    await this.freshAccessToken();

    const data = await this.options.network.formWithFile(fields, file);
    const giveUp = new AbortController();
    const abort = (): void => giveUp.abort();
    let stall = setTimeout(abort, UPLOAD_STALL);
    this.closing.signal.addEventListener('abort', abort);
    try {
      const reply = await this.request({
        method: 'post',
        url: path,
        data,
        timeout: UPLOAD_TIMEOUT,
        signal: giveUp.signal,
        onUploadProgress: (progress) => {
          if (giveUp.signal.aborted) return;
          clearTimeout(stall);
          stall = setTimeout(abort, UPLOAD_STALL);
          onProgress?.(this.fractionSent(progress));
        },
      });
      return reply.data as Body;
    } finally {
      abort();
      clearTimeout(stall);
      this.closing.signal.removeEventListener('abort', abort);
    }
  }

  /** Ends what is in flight, and fails whatever is asked later. */
  close(): void {
    this.closing.abort();
  }

  private fractionSent({ progress = 0, event }: AxiosProgressEvent): number {
    if (!this.options.network.countsUploadsTwice) return progress;
    // Axios caps its own figure at the total, so only the raw event shows the second half.
    const { loaded, total } = event as ProgressEvent;
    return loaded / (2 * total);
  }

  private async request(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    const sentWith = this.tokens;
    let reply = await this.attempt(config);
    if (reply.status === 401 && sentWith) {
      if (this.tokens === sentWith) await this.renewOnce(sentWith);
      reply = await this.attempt(config);
    }
    if (reply.status >= 400) throw this.errorFor(reply);
    return reply;
  }

  private async attempt(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    this.http.defaults.headers.common.Authorization =
      this.tokens && `Bearer ${this.tokens.accessToken}`;
    try {
      const reply = await this.http.request<unknown>(config);
      if (!reply.headers[SERVER_HEADER])
        throw new Error('The reply came from a carrier or a proxy.');
      this.options.onReach?.(true);
      const serverTime = Date.parse(String(reply.headers.date));
      if (serverTime) this.options.onServerTime?.(serverTime);
      return reply;
    } catch (cause) {
      if (!this.closing.signal.aborted) this.options.onReach?.(false);
      throw unreachable(cause);
    }
  }

  private errorFor({ status, data }: AxiosResponse<unknown>): ApiError {
    const body = RefusalBody.safeParse(data);
    if (!body.success) return unreachable(body.error);
    // With a sign-in, a 401 is about the token and says nothing of the request.
    const isPassing =
      status >= 500 || WORTH_RETRYING.includes(status) || (status === 401 && this.tokens);
    return new ApiError(isPassing ? 'busy' : 'refused', body.data.error);
  }

  /** Requests that meet an expired token together share one renewal. */
  private renewOnce(expired: Tokens): Promise<void> {
    this.renewal ??= this.renew(expired).finally(() => {
      this.renewal = undefined;
    });
    return this.renewal;
  }

  private async renew({ refreshToken }: Tokens): Promise<void> {
    const reply = await this.attempt({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    if (reply.status === 401) this.options.onEnded?.(this.errorFor(reply).detail);
    if (reply.status >= 400) throw this.errorFor(reply);
    await this.options.onRenewed?.(reply.data as Tokens);
    this.tokens = reply.data as Tokens;
    this.renewedAt = Date.now();
  }
}
