import { randomUUID } from 'node:crypto';
import type {
  Credentials,
  Registration,
  SignedIn,
  Tokens,
  User,
} from '@townbell/contract/accounts';
import type { Page } from '@townbell/contract/common';
import type { ParentKind, Upload } from '@townbell/contract/media';
import type { Unit } from '@townbell/contract/units';

export interface Reply<Body> {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, and otherwise a Buffer. */
  body: Body;
}

type HeaderValues = Record<string, string>;

/** The body of a reply that has to be a success. */
export async function ok<Body>(call: Promise<Reply<Body>>): Promise<Body> {
  const { status, body } = await call;
  if (status !== 200) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Calls the server over HTTP as a phone would: for demo data, the live script and tests. */
export class Caller {
  constructor(
    readonly origin: string,
    public tokens?: Tokens,
  ) {}

  get<Body>(path: string, headers?: HeaderValues): Promise<Reply<Body>> {
    return this.call('GET', path, undefined, headers);
  }

  post<Body>(path: string, body?: object, headers?: HeaderValues): Promise<Reply<Body>> {
    return this.call('POST', path, body, headers);
  }

  put<Body>(path: string, body?: object, headers?: HeaderValues): Promise<Reply<Body>> {
    return this.call('PUT', path, body, headers);
  }

  delete<Body>(path: string, body?: object): Promise<Reply<Body>> {
    return this.call('DELETE', path, body);
  }

  postFile<Body>(
    path: string,
    fields: Record<string, string>,
    bytes: Buffer | string,
  ): Promise<Reply<Body>> {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', new Blob([Buffer.from(bytes)]), 'file');
    return this.post(path, form);
  }

  upload(
    parentKind: ParentKind,
    parentId: string,
    bytes: Buffer,
    clientId: string = randomUUID(),
  ): Promise<Reply<Upload>> {
    return this.postFile('/media', { clientId, parentKind, parentId }, bytes);
  }

  async unit(code: string): Promise<Unit> {
    const [unit] = (await ok(this.get<Page<Unit>>(`/units?code=${code}`))).items;
    if (!unit) throw new Error(`The register has no ${code}.`);
    return unit;
  }

  /** Refreshes an expired access token once. */
  async call<Body>(
    method: string,
    path: string,
    body?: object | string,
    headers?: HeaderValues,
  ): Promise<Reply<Body>> {
    const sentWith = this.tokens;
    const reply = await this.callOnce<Body>(method, path, body, headers);
    if (reply.status !== 401 || !sentWith) return reply;
    // Parallel calls all renew the token that they were sent with, and so get the same successor.
    const renewed = await this.callOnce<Tokens>('POST', '/auth/refresh', sentWith);
    if (renewed.status !== 200) return reply;
    this.tokens = renewed.body;
    return this.callOnce(method, path, body, headers);
  }

  async callOnce<Body>(
    method: string,
    path: string,
    body?: object | string,
    extraHeaders?: HeaderValues,
  ): Promise<Reply<Body>> {
    const isJson = typeof body === 'object' && !(body instanceof FormData);
    const headers = new Headers(extraHeaders);
    if (isJson) headers.set('content-type', 'application/json');
    if (this.tokens) headers.set('authorization', `Bearer ${this.tokens.accessToken}`);

    const reply = await fetch(this.origin + path, {
      method,
      headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    const repliedJson = bytes.length > 0 && reply.headers.get('content-type')?.includes('json');
    return {
      status: reply.status,
      headers: reply.headers,
      body: (repliedJson ? JSON.parse(bytes.toString()) : bytes) as Body,
    };
  }
}

/** A caller who is signed in. */
export class SignedInCaller extends Caller {
  readonly id: string;
  readonly user: User;

  constructor(origin: string, { user, ...tokens }: SignedIn) {
    super(origin, tokens);
    this.id = user.id;
    this.user = user;
  }
}

export async function register(
  origin: string,
  registration: Registration,
  homeCode?: string,
): Promise<SignedInCaller> {
  const user = new SignedInCaller(
    origin,
    await ok(new Caller(origin).post<SignedIn>('/auth/register', registration)),
  );
  if (homeCode) await ok(user.put('/me/home-unit', { unitId: (await user.unit(homeCode)).id }));
  return user;
}

export async function signIn(origin: string, credentials: Credentials): Promise<SignedInCaller> {
  return new SignedInCaller(
    origin,
    await ok(new Caller(origin).post<SignedIn>('/auth/login', credentials)),
  );
}
