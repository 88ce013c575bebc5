import { expect, test } from 'vitest';
import { givenScene } from '../support/scene.ts';
import { listenAs } from '../support/sockets.ts';
import { PASSWORD } from '../support/users.ts';
import { world } from '../support/world.ts';
import { callRoute, givenCallers, pathIn } from './callers.ts';
import { CALLERS, ROUTES } from './route-table.ts';

const TURNED_AWAY = [401, 403, 404];

const shapeOf = (route) => route.replace(/ \{.+\}/, ' /media/{}').replace(/\{.+?\}|:\w+/g, '{}');

async function isLetIn(caller, route, scene, bodyFor) {
  if (route === 'GET /live')
    return listenAs({ tokens: { ...caller.tokens } }).then(
      () => true,
      () => false,
    );
  if (route.includes('logout') && caller.user) {
    caller.tokens = (await world().signIn({ email: caller.user.email, password: PASSWORD })).tokens;
  }
  const { status } = await callRoute(
    caller,
    route.split(' ')[0],
    pathIn(scene, route),
    bodyFor?.(scene),
  );
  expect(status, route).toBeLessThan(500);
  return !TURNED_AWAY.includes(status);
}

test('every route has a row in the table', async () => {
  const served = new Set();

  await world().addServer({}, (app) =>
    app.addHook(
      'onRoute',
      ({ method, url }) => method !== 'HEAD' && served.add(shapeOf(`${method} ${url}`)),
    ),
  );

  expect(new Set(ROUTES.map(([route]) => shapeOf(route)))).toEqual(served);
});

test('each route lets in just those whom its row names', async () => {
  const scene = await givenScene();
  const callers = await givenCallers(scene);

  for (const [route, allowed, bodyFor] of ROUTES) {
    const letIn = [];
    for (const name of CALLERS)
      if (await isLetIn(callers[name], route, scene, bodyFor)) letIn.push(name);
    expect.soft(letIn.sort(), route).toEqual(allowed.toSorted());
  }
});
