// A folder may import only from the rows below its own. docs/architecture.md draws both orders.

const DOMAIN_LAYERS = [
  ['home', 'feed', 'overview', 'officers', 'privacy', 'sockets', 'people'],
  ['administration', 'auth', 'incidents', 'postings', 'areas', 'inviting'],
  ['tasks', 'events', 'training', 'news', 'groups', 'donations', 'elections'],
  ['points', 'reports'],
  ['accounts', 'badges'],
  ['leaderboard', 'media', 'audit', 'units', 'notices'],
];

const ELECTION_LAYERS = [['tally'], ['results', 'declared'], ['contests'], ['units']];

const PHONE_LAYERS = [
  ['navigation', 'background'],
  ['screens'],
  ['components', 'reminders'],
  ['api'],
  ['session'],
  ['outbox', 'cache'],
  ['network', 'storage'],
  ['device'],
  ['routing', 'format', 'theme'],
];

const oneWay = (root, layers) =>
  layers.flatMap((layer, index) =>
    layer.flatMap((folder) =>
      layers
        .slice(0, index + 1)
        .flat()
        .filter((other) => other !== folder)
        .map((other) => ({
          target: `${root}/${folder}`,
          from: `${root}/${other}`,
          message: `${other} is not below ${folder} in eslint.layers.js.`,
        })),
    ),
  );

const DOMAINS = 'backend/src/domains';

const throughServices = DOMAIN_LAYERS.flat().map((domain, _index, all) => ({
  target: all.filter((other) => other !== domain).map((other) => `${DOMAINS}/${other}`),
  from: `${DOMAINS}/${domain}`,
  except: ['service.ts'],
  message: 'Other domains use only its service.ts.',
}));

export const zones = [
  { target: 'backend/src/core', from: DOMAINS },
  ...oneWay(DOMAINS, DOMAIN_LAYERS),
  ...throughServices,
  ...oneWay(`${DOMAINS}/elections`, ELECTION_LAYERS),
  ...oneWay('mobile/src', PHONE_LAYERS),
];
