import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { request } from 'node:http';
import { MINUTE } from '@townbell/contract/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { aPhoto } from '../support/files.ts';
import { givenIncident, sendIncident } from '../support/reports.ts';
import { givenVolunteer } from '../support/users.ts';
import { ok, world } from '../support/world.ts';

const WARNING = 40;

const anotherFolder = () => `${world().env.MEDIA_DIR}-other`;

async function sendPhoto() {
  const by = await givenVolunteer();
  const { id } = await givenIncident({ by, photoCount: 1 });
  return by.upload('incident', id, await aPhoto());
}

test('the media folder is created while the database names no files', async () => {
  await world().addServer({ MEDIA_DIR: anotherFolder() });

  expect(existsSync(anotherFolder())).toBe(true);
});

test('once there are files, a missing media folder stops the server and is not created', async () => {
  await ok(sendPhoto());

  await expect(world().addServer({ MEDIA_DIR: anotherFolder() })).rejects.toThrow(
    'is missing, but the database names files',
  );
  expect(existsSync(anotherFolder())).toBe(false);
});

test.each([
  ['an empty folder', ''],
  ['a newly formatted volume', '/lost+found'],
])('once there are files, %s stops the server', async (_, inside) => {
  await ok(sendPhoto());
  await mkdir(anotherFolder() + inside, { recursive: true });

  await expect(world().addServer({ MEDIA_DIR: anotherFolder() })).rejects.toThrow('is empty');
});

test('an upload does not create a media folder that has gone', async () => {
  await rm(world().env.MEDIA_DIR, { recursive: true });

  expect((await sendPhoto()).status).toBe(500);
  expect(existsSync(world().env.MEDIA_DIR)).toBe(false);
});

test('/health is ok while the disk has room', async () => {
  expect(await ok(world().visitor.get('/health'))).toEqual({ status: 'ok' });
});

test('/health names a full disk, and stays 200', async () => {
  vi.spyOn(world().services.files, 'freeBytes').mockResolvedValue(4096);

  expect(await ok(world().visitor.get('/health'))).toEqual({ status: 'media disk full' });
});

test('/health names a media folder that has gone, and stays 200', async () => {
  await rm(world().env.MEDIA_DIR, { recursive: true });

  expect(await ok(world().visitor.get('/health'))).toEqual({ status: 'media folder unreachable' });
});

/** A server and its user. `passMinute` gives the line that it logs at the end of one. */
async function givenLoggingServer() {
  const user = await givenVolunteer();
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const { url, services } = await world().addServer();
  user.origin = url;
  function passMinute() {
    vi.advanceTimersByTime(MINUTE);
    return JSON.parse(world().logLines.findLast((line) => line.includes('"traffic"')));
  }
  return { user, services, passMinute };
}

test("a minute's line holds statuses, latency, queue and memory, and nothing about who did what", async () => {
  const { user, passMinute } = await givenLoggingServer();
  await ok(sendIncident(user));
  await user.get('/nowhere');

  const line = passMinute();

  const number = expect.any(Number);
  expect(line).toEqual({
    level: number,
    time: number,
    pid: number,
    hostname: expect.any(String),
    msg: 'traffic',
    statuses: { 200: 2, 404: 1 },
    latencyMs: { p50: number, p99: number, max: number },
    mostQueriesWaiting: number,
    memoryMegabytes: number,
  });
});

test('each minute is counted afresh', async () => {
  const { user, passMinute } = await givenLoggingServer();
  await user.get('/home');
  passMinute();

  expect(passMinute().statuses).toEqual({});
});

test('a minute with a refusal for overload is logged as a warning', async () => {
  const { user, services, passMinute } = await givenLoggingServer();
  vi.spyOn(services.db.pool, 'waitingCount', 'get').mockReturnValue(900);

  await user.get('/home');

  expect(passMinute()).toMatchObject({
    level: WARNING,
    statuses: { 503: 1 },
    mostQueriesWaiting: 900,
  });
});

test('a silent upload does not keep a stopping server alive', async () => {
  const [user, server] = [await givenVolunteer(), await world().addServer()];
  const upload = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.tokens.accessToken}`,
      'content-type': 'multipart/form-data; boundary=b',
    },
  });
  const failure = once(upload, 'error');
  upload.write('--b\r\n');
  await once(server.app.server, 'request');

  await server.stop(0);

  expect(await failure).toMatchObject([{ code: 'ECONNRESET' }]);
});
