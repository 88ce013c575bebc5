import { once } from 'node:events';
import net from 'node:net';
import { connect } from '@townbell/backend/core/database';
import { Relay } from '@townbell/backend/core/relay';
import { expect, onTestFinished, test, vi } from 'vitest';
import { world } from '../support/world.ts';

/** The test's database, through a link whose connections can go silent without closing. */
async function givenDroppableLink(queryTimeout = undefined) {
  const url = new URL(world().env.DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  const link = net.createServer((near) => {
    const far = net.connect(target);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => socket.destroy()));
    near.pipe(far).pipe(near);
  });
  await once(link.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${link.address().port}`;
  const db = await connect(url.href, world().services.log, queryTimeout);
  onTestFinished(async () => {
    for (const socket of sockets) socket.destroy();
    link.close();
    await db.pool.end();
  });
  return { db, drop: () => sockets.forEach((socket) => socket.unpipe()) };
}

test('a query on a silently dropped link fails, and the next one succeeds', async () => {
  const { db, drop } = await givenDroppableLink(2000);

  drop();

  await expect(db.one('select 1 as n')).rejects.toThrow('Query read timeout');
  expect(await db.one('select 2 as n')).toEqual({ n: 2 });
});

test("the server's connections have keep-alive and a query timeout", () => {
  expect(world().services.db.pool.options).toMatchObject({
    keepAlive: true,
    query_timeout: 60_000,
  });
});

test('a quiet listener notices a silently dropped link, and hears signals again', async () => {
  const { db, drop } = await givenDroppableLink();
  const receiver = { onSignal: vi.fn(), onGap: vi.fn() };
  const relay = new Relay(db, world().services.log, receiver);
  await relay.start();
  onTestFinished(() => relay.stop());
  const signal = { kind: 'disconnect', to: [] };

  drop();
  await vi.waitFor(() => expect(receiver.onGap).toHaveBeenCalled(), 30_000);
  relay.send(signal);

  await vi.waitFor(() => expect(receiver.onSignal).toHaveBeenCalledWith(signal), 10_000);
});
