/** The running test's server, clock and database. See `harness/start-world.ts`. */
export const world = () => globalThis.world;

export { ok } from '@townbell/dev/server/caller';

/** An ISO time that many milliseconds after the server's now. */
export const fromNow = (ms) => new Date(world().now().getTime() + ms).toISOString();

export const passTime = (ms) => world().setTime(fromNow(ms));

let lastId = 0;
export const newClientId = () => `client-${++lastId}`;

/** The headers of a request that waited on the phone for that many milliseconds. */
export const queuedFor = (ms) => ({ 'Queued-For': String(ms / 1000) });

/** The same with the phone's last contact, since when its clock has gone forward by `clockJump`. */
export const queuedSinceContact = ({ waited, contactAgo, clockJump = 0 }) => ({
  ...queuedFor(waited),
  'Last-Contact': fromNow(-contactAgo),
  'Since-Contact': String((contactAgo + clockJump) / 1000),
});

export const times = (count, act) => Promise.all(Array.from({ length: count }, (_, i) => act(i)));

export const statusesOf = (replies) => replies.map((reply) => reply.status).sort();

export async function countRows(table) {
  return (await world().services.db.one(`select count(*)::int from ${table}`)).count;
}

/** Every item of a paged list. `betweenPages` runs after each page. */
export async function readAllPages(caller, path, betweenPages = undefined) {
  const items = [];
  let cursor = null;
  do {
    const { body } = await caller.get(
      cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}` : path,
    );
    items.push(...body.items);
    cursor = body.nextCursor;
    await betweenPages?.();
  } while (cursor);
  return items;
}
