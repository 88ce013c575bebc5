import { readFile, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { LOGINS } from '@townbell/dev/demo/logins';
import { register, signIn } from '@townbell/dev/server/caller';
import { CHECKOUTS, tryCheckout } from './checkouts.ts';
import { setStage } from './stage.ts';
import { STOPS } from './stops.ts';
import { visit } from './visit.ts';

/** A page spends much of its time waiting between taps. */
const PAGES_AT_ONCE = Math.ceil(1.5 * availableParallelism());

async function routesWithNoStop() {
  const routes = (await readFile('mobile/src/navigation/screens.ts', 'utf8')).match(
    /(?<=^ {2})\w+(?=: \w+Screen,$)/gm,
  );
  const visited = Object.values(STOPS).flatMap((stops) =>
    stops.map(([name]) => name.split('.')[0]),
  );
  return routes.filter((route) => !visited.includes(route));
}

async function signedInAs(serverUrl, who) {
  if (who === 'guest') return undefined;
  const newcomer = { ...LOGINS.volunteer, phone: '+2348000000999', email: 'newcomer@example.com' };
  const { tokens, user } = await (who === 'newcomer'
    ? register(serverUrl, newcomer)
    : signIn(serverUrl, LOGINS[who]));
  return { ...tokens, user };
}

const only = new RegExp(process.argv[2] ?? '');
if (!process.argv[2]) await rm('screenshots', { recursive: true, force: true });

const faults = (await routesWithNoStop()).map((route) => `${route}: the tour has no stop here`);
const stage = await setStage();
const roles = Object.entries(STOPS).sort(([, a], [, b]) => b.length - a.length);

/** A role's stops stay in order, since one may leave what the next needs. */
async function tourNextRoles() {
  while (roles.length > 0) {
    const [who, stops] = roles.shift();
    const signedIn = await signedInAs(stage.serverUrl, who);
    for (const stop of stops.filter(([name]) => only.test(name)))
      faults.push(...(await visit(stage, signedIn, stop)));
  }
}

await Promise.all(Array.from({ length: PAGES_AT_ONCE }, tourNextRoles));
for (const checkout of CHECKOUTS.filter(({ name }) => only.test(name)))
  faults.push(...(await tryCheckout(stage, checkout)));
await stage.strike();

console.log(
  faults.join('\n') || 'Every screen drew without error. The pictures are in screenshots/.',
);
process.exitCode = faults.length > 0 ? 1 : 0;
