import { createHash } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { startReleasedWorld } from '../harness/released-world.ts';
import { aPdf } from '../support/files.ts';
import { RELEASED, releasedUser } from '../support/released.ts';
import { ok, world } from '../support/world.ts';

// What version 0.1.0 stored on the server, opened by the current code.

beforeEach(async () => {
  await world().stop();
  globalThis.world = await startReleasedWorld();
});

const read = async (name, path) => ok((await releasedUser(name)).get(path));

test('a user signs in with their password, and finds their profile and points', async () => {
  expect(await read('volunteer', '/me')).toMatchObject({
    fullName: 'Ọláyínká Adé',
    phone: '+2348035550105',
    homeUnit: { code: '24/11/01/001' },
    points: 57,
  });
});

test.each([
  ['verified', RELEASED.verifiedResult, { OAK: 141, ELM: 118, FIG: 47 }],
  ['rejected', RELEASED.rejectedResult, { OAK: 141, ELM: 118, FIG: 47 }],
  ['pending', RELEASED.resultWithZero, { OAK: 200, ELM: 106, FIG: 0 }],
])('a %s result keeps its status and figures', async (status, id, votes) => {
  expect(await read('officer', `/results/${id}`)).toMatchObject({ status, accredited: 312, votes });
});

test('an irregular sheet keeps its figures', async () => {
  const { figures } = await read('officer', `/incidents/${RELEASED.irregularSheet}`);

  expect(figures).toEqual({
    registered: 750,
    accredited: 812,
    rejected: 6,
    votes: { OAK: 141, ELM: 118, FIG: 0 },
  });
});

test('an observer finds all that they reported', async () => {
  const { items } = await read('observer', '/me/reports');

  expect(items.map(({ id }) => id)).toEqual([
    RELEASED.irregularSheet,
    RELEASED.rejectedResult,
    RELEASED.resultWithZero,
    RELEASED.verifiedResult,
  ]);
});

test("an incident's encrypted address opens", async () => {
  expect((await read('officer', `/incidents/${RELEASED.incident}`)).addressText).toBe(
    '9 Quiet Close',
  );
});

test("every report's photo opens, and has the hash that was recorded", async () => {
  const officer = await releasedUser('officer');
  const photos = await world().services.db.rows(
    `select id, sha256 from media where parent_kind in ('result', 'incident')`,
  );
  expect(photos).toHaveLength(12);

  for (const { id, sha256 } of photos) {
    const bytes = await ok(officer.get(`/media/${id}`));
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(sha256);
  }
});

test("a group's document opens", async () => {
  const { documentUrls } = await read('admin', `/groups/${RELEASED.group}`);

  expect(await read('admin', documentUrls[0])).toEqual(aPdf());
});

test("a group's encrypted member list opens", async () => {
  const { items } = await read('neighbour', `/groups/${RELEASED.group}/members`);

  expect(items).toMatchObject([{ fullName: 'Yetunde Ṣọlá', phone: '+2348035550177' }]);
});

test('a paid donation stays paid', async () => {
  const { items } = await read('volunteer', '/me/donations');

  expect(items).toMatchObject([{ amountKobo: 500_000, status: 'success' }]);
});

test("a contest's tally counts its earlier results and its irregular sheet", async () => {
  const { contestId } = await read('officer', `/results/${RELEASED.verifiedResult}`);

  expect(await read('officer', `/contests/${contestId}/tally`)).toMatchObject({
    units: { verified: 1, pending: 2, irregular: 1 },
    votes: { OAK: 141, ELM: 118, FIG: 47 },
  });
});

test('the review line holds each unit that needs a review, but none that only corroborates', async () => {
  const officer = await releasedUser('officer');
  const skipIds = [];

  for (let asked = 0; asked < 6; asked += 1) {
    const { result } = await ok(officer.post('/results/next', { skipIds }));
    if (result) skipIds.push(result.id);
  }

  expect(skipIds).toEqual(['3', '6', '7', '10']);
});

test('an officer whose appointment is not in the audit log is listed with no date', async () => {
  expect((await read('officer', '/officers')).items[0].appointedAt).toBeNull();
});

test("a group that was approved earlier does not show its leader's phone", async () => {
  const [{ id }] = (await read('observer', '/groups')).items;

  expect((await read('observer', `/listed-groups/${id}`)).leader).toBeNull();
});
