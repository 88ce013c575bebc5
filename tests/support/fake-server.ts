import { SERVER_HEADER } from '@townbell/contract/common';

/**
 * The least of a server that the outbox and the API client can talk to, with the network's
 * failures on demand. Journeys and the fault run put the same code against the real one.
 */
export class FakeServer {
  requests = [];
  records = [];
  files = [];
  /** Tokens of an earlier generation have expired. */
  generation = 0;
  /** Gives a request's fate: 'lost', 'replyLost', 'carrierPage', a status, a promise, or nothing. */
  fate = () => undefined;

  network = {
    serverUrl: 'https://townbell.test',
    formWithFile: async (fields, { name }) => ({ ...fields, name }),
    adapter: async (config) => {
      const [user, generation] = config.headers.Authorization.replace('Bearer ', '').split(':');
      const request = {
        user,
        generation: Number(generation),
        path: config.url,
        headers: config.headers,
        ...JSON.parse(config.data ?? '{}'),
      };
      this.requests.push(request);

      const fate = await this.fate(request);
      if (fate === 'lost') throw new Error('timeout');
      if (fate === 'carrierPage') return { status: 200, headers: {}, data: '{"buy":"more data"}' };
      const [status, body] = typeof fate === 'number' ? this.refusal(fate) : this.answer(request);
      if (fate === 'replyLost') throw new Error('timeout');
      return { status, headers: { [SERVER_HEADER]: '1', etag: 'v1' }, data: JSON.stringify(body) };
    },
  };

  tokensFor(user) {
    return { accessToken: `${user}:${this.generation}`, refreshToken: user };
  }

  refusal(status) {
    return [status, { error: { code: 'no', message: `Refused with ${status}.` } }];
  }

  answer(request) {
    if (request.path === '/auth/refresh') return [200, this.tokensFor(request.refreshToken)];
    if (request.generation < this.generation) return this.refusal(401);
    if (request.headers['If-None-Match']) return [304, undefined];
    if (!request.clientId) return [200, { path: request.path }];

    const table = request.path === '/media' ? this.files : this.records;
    const isSame = (row) => row.user === request.user && row.clientId === request.clientId;
    if (!table.some(isSame)) table.push({ ...request, id: String(table.length + 1) });
    return [200, { id: table.find(isSame).id }];
  }
}
