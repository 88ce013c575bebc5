import { expect, test } from 'vitest';
import { sendIncident } from '../support/reports.ts';
import { givenScene } from '../support/scene.ts';
import { listenAs } from '../support/sockets.ts';
import { givenVolunteer, givenVolunteers } from '../support/users.ts';
import { ok, statusesOf, times, world } from '../support/world.ts';
import { callRoute, givenCallers, pathIn } from './callers.ts';
import { ROUTES } from './route-table.ts';

const BAD_VALUES = [
  'a\0b',
  'half \ud83d',
  '9'.repeat(30),
  '999999999999999999',
  'x'.repeat(50_000),
  '2090-01-01T00:00:00+23:00',
  1e300,
  -1,
  null,
  { '\0': 1 },
  ['\0'],
];
const BAD_IDS = ['abc', '-1', '%00', '%zz', '9'.repeat(30), 'x'.repeat(300), '999999999999999999'];

const isClearRefusal = ({ status, body }) =>
  status >= 400 && status < 500 && typeof body.error?.message === 'string';

/** Visits each route as someone who is allowed to call it. */
async function forEachRoute(visit) {
  const scene = await givenScene();
  const callers = await givenCallers(scene);
  for (const [route, allowed, bodyFor] of ROUTES.filter(([name]) => !name.includes('logout'))) {
    const [method, template] = route.split(' ');
    await visit({
      route,
      method,
      template,
      caller: callers[allowed.at(-1) ?? 'visitor'],
      path: pathIn(scene, route),
      makeBody: () => bodyFor?.(scene),
    });
  }
}

test('no bad value in any field of any route causes a server error', async () => {
  await forEachRoute(async ({ route, method, path, caller, makeBody }) => {
    for (const field of Object.keys(makeBody() ?? {})) {
      const replies = await Promise.all(
        BAD_VALUES.map((value) =>
          callRoute(caller, method, path, { ...makeBody(), [field]: value }),
        ),
      );
      expect.soft(Math.max(...statusesOf(replies)), `${route} ${field}`).toBeLessThan(500);
    }
  });
});

test('a malformed or unknown id gets a clear refusal from every route', async () => {
  await forEachRoute(async ({ route, method, template, caller, makeBody }) => {
    for (const id of template.includes('.id}') && !template.endsWith('/seen') ? BAD_IDS : []) {
      const reply = await callRoute(caller, method, template.replace(/\{.+?\}/g, id), makeBody());
      expect.soft(isClearRefusal(reply), `${route} ${id.slice(0, 20)}`).toBe(true);
    }
  });
});

test('every list that takes a cursor refuses a malformed one', async () => {
  const { paths } = await ok(world().visitor.get('/openapi.json'));

  await forEachRoute(async ({ route, method, template, path, caller }) => {
    const described = paths[template.replace(/\{.+?\}/, '{id}')]?.[method.toLowerCase()];
    if (!described?.parameters?.some(({ name }) => name === 'cursor')) return;
    expect
      .soft((await caller.get(`${path}?cursor=1%00`)).body.error?.fields, route)
      .toHaveProperty('cursor');
  });

  expect.hasAssertions();
});

test.each([
  ['broken JSON', '{"phone":', 'application/json', 400],
  ['XML', '<phone/>', 'application/xml', 415],
  ['300 KB', JSON.stringify({ phone: 'x'.repeat(300_000) }), 'application/json', 413],
])('a body of %s gets a clear refusal', async (_, body, type, status) => {
  const reply = await world().visitor.call('POST', '/auth/login', body, { 'content-type': type });

  expect(reply.status).toBe(status);
  expect(isClearRefusal(reply)).toBe(true);
});

test.each(['-5', 'soon', '1e99'])('a Queued-For of %s does not lose a report', async (seconds) => {
  const reply = await sendIncident(await givenVolunteer(), {}, { 'Queued-For': seconds });

  expect(reply.status).toBe(200);
});

test('an oversized socket message closes that socket', async () => {
  const socket = await listenAs(await givenVolunteer());

  socket.send('x'.repeat(5000));

  expect(await socket.closed).toBe(1009);
});

test('an unreadable socket message is answered with an error', async () => {
  const socket = await listenAs(await givenVolunteer());

  socket.send('{"type":');

  expect((await socket.hears('error')).message).toBe('We could not read that message.');
});

test("one user's flood of requests does not slow another's", async () => {
  const [flooder, other] = await givenVolunteers(2);
  flooder.origin = other.origin = (await world().addServer({ RATE_LIMIT_PER_MINUTE: '3' })).url;

  const replies = await times(4, () => flooder.get('/me'));

  expect(statusesOf(replies)).toEqual([200, 200, 200, 429]);
  expect((await other.get('/me')).status).toBe(200);
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a route with no body takes an empty one typed as %s',
  async (type) => {
    const reply = await (
      await givenVolunteer()
    ).call('POST', '/me/visit', '', { 'content-type': type });

    expect(reply.status).toBe(200);
  },
);
