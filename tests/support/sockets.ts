import { newClientId, world } from './world.ts';

/** Signals arrive in order, so this sends one about a board that nobody is on, and waits for it. */
function earlierSignalsArrive() {
  const { live } = world().services;
  const change = { unitId: newClientId(), points: 0 };
  return new Promise((resolve) => {
    live.onBoardChanged(({ unitId }) => unitId === change.unitId && resolve());
    live.relay.send({ kind: 'boardChanged', change });
  });
}

/** Opens the live socket as that user, and gathers what it hears. */
export async function listenAs(user, url = world().url) {
  // One that closes this user's sockets may be on its way. A phone would connect again.
  await earlierSignalsArrive();
  const socket = new (world().WebSocket)(`${url.replace('http', 'ws')}/live`, {
    headers: { authorization: `Bearer ${user.tokens.accessToken}` },
  });
  const heard = [];
  socket.on('message', (data) => heard.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await new Promise((resolve, reject) => socket.on('open', resolve).on('error', reject));

  const all = (type) => heard.filter((event) => event.type === type);

  /** Waits for an event of that type, or gives one already heard. */
  async function hears(type, matches = () => true) {
    while (!all(type).some(matches))
      await new Promise((resolve) => socket.once('message', resolve));
    return all(type).find(matches);
  }

  const send = (message) =>
    socket.send(typeof message === 'string' ? message : JSON.stringify(message));

  async function watch(scope) {
    send({ type: 'leaderboard.watch', scope });
    send({ type: 'ping' });
    await hears('pong');
  }

  return { all, hears, heard, send, watch, closed };
}
