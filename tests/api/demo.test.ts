import { rm } from 'node:fs/promises';
import { syncBadges } from '@townbell/backend/domains/badges/queries';
import { HOUR } from '@townbell/contract/time';
import { startCheckouts } from '@townbell/dev/checkouts/start';
import { signInCast } from '@townbell/dev/demo/cast';
import { Calendar } from '@townbell/dev/demo/history/calendar';
import { LOGINS } from '@townbell/dev/demo/logins';
import { presidentialContest } from '@townbell/dev/demo/reports';
import { DEMO_WARD } from '@townbell/dev/demo/sample-register';
import { ok, register } from '@townbell/dev/server/caller';
import { dropDatabases } from '@townbell/dev/server/databases';
import { databaseName, startDevServer } from '@townbell/dev/server/dev-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

// The demo is loaded once. No test relies on what another changes.

const NAME = `demo_test_${process.pid}`;
let checkouts, server, cast, contest;

beforeAll(async () => {
  checkouts = await startCheckouts();
  server = await startDevServer({ name: NAME, env: { PORT: '0', ...checkouts.env } });
  cast = await signInCast(server.url);
  contest = await presidentialContest(cast.officer);
}, 180_000);

afterAll(async () => {
  await Promise.all([server.stop(), checkouts.stop()]);
  await dropDatabases(databaseName(NAME));
  await rm(server.services.settings.MEDIA_DIR, { recursive: true });
});

const rows = (sql) => server.services.db.rows(sql);
const list = async (user, path) => (await ok(user.get(path))).items;
const readDay = () => ok(cast.officer.get(`/polling-days/${contest.pollDate}/overview`));

describe("the demo's totals equal a recount", () => {
  test('points', async () => {
    const wrong = await rows(
      `select id from users m
       where points is distinct from (select sum(amount) from points_entries where user_id = m.id)`,
    );
    expect(wrong).toEqual([]);
  });

  test('a national rank', async () => {
    const ranked = await rows(
      'select user_id from points_entries group by user_id order by sum(amount) desc, max(id)',
    );
    const { me } = await ok(cast.admin.get('/leaderboard?scope=national'));
    expect(ranked[me.rank - 1]).toEqual({ user_id: cast.admin.id });
  });

  test('badges', async () => {
    const { db, now } = server.services;
    const held = () => rows('select user_id, badge_id from user_badges order by 1, 2');
    const before = await held();
    for (const { id } of await rows('select id from users where id % 20 = 0'))
      await syncBadges(db, id, now());
    expect(await held()).toEqual(before);
  });

  test('taken slots', async () => {
    const wrong = await rows(
      `select t.id from tasks t left join assignments a on task_id = t.id and status <> 'rejected'
       group by t.id having count(a.id) <> accepted_count`,
    );
    expect(wrong).toEqual([]);
  });

  test('the tally', async () => {
    const recount = await rows(
      `select key, sum(value::int)::int from results, jsonb_each(votes)
       where contest_id = ${contest.id} and status = 'verified' group by key`,
    );
    const { votes } = await ok(cast.officer.get(`/contests/${contest.id}/tally`));
    expect(votes).toEqual(Object.fromEntries(recount.map(({ key, sum }) => [key, sum])));
  });

  test("the observers' answers", async () => {
    const [recount] = await rows(
      `select count(*)::int as observers, count(answers -> 'arrived')::int as arrived,
         count(answers -> 'opened')::int as opened, count(answers -> 'counted')::int as counted
       from postings`,
    );
    expect((await readDay()).counts).toMatchObject(recount);
  });
});

describe('the demo', () => {
  test('has observers in every state', async () => {
    const { children } = await readDay();
    expect(children.filter(({ reporting }) => reporting > 0)).toHaveLength(37);
  });

  test("leaves none of the polling day's counts at 0", async () => {
    const { counts, sheets, serious } = await readDay();
    const figures = Object.entries({ ...counts, ...sheets, serious: serious.count });
    expect(figures.filter(([, count]) => count === 0)).toEqual([]);
  });

  test('has exactly one shortfall', async () => {
    expect(await list(cast.officer, `/shortfalls?pollDate=${contest.pollDate}`)).toMatchObject([
      { unit: { code: DEMO_WARD }, party: 'BETA', shortfall: 180 },
    ]);
  });

  test('gives the volunteer nearly all of their points before today', async () => {
    const { points, pointsToday } = await ok(cast.volunteer.get('/home'));
    expect(pointsToday).toBeLessThan(points / 5);
  });

  test.each(['00:01', '07:30', '23:59'])(
    "started at %s, keeps today's doings in the past",
    (clock) => {
      const now = new Date(`2030-01-12T${clock}+01:00`);
      const calendar = new Calendar(now);
      expect(+calendar.moment(0.99)).toBeGreaterThan(Date.parse('2030-01-12T00:00+01:00'));
      expect(+calendar.moment(0.01)).toBeLessThan(+now);
    },
  );
});

describe('the demo is ready for the acceptance checks', () => {
  test('+2348012345678 can register', async () => {
    const newcomer = { ...LOGINS.volunteer, phone: '+2348012345678', email: 'new@example.com' };
    const user = await register(server.url, newcomer, `${DEMO_WARD}/001`);
    expect(await ok(user.get('/home'))).toMatchObject({ points: 2 });
  });

  test('the ward has an open task with one slot', async () => {
    expect(await list(cast.volunteer, '/tasks?level=ward&status=open')).toContainEqual(
      expect.objectContaining({ slots: 1, acceptedCount: 0 }),
    );
  });

  test("the coordinator's first review lifts the volunteer 50 points up the ward's board", async () => {
    const standing = async () => (await ok(cast.volunteer.get('/leaderboard?scope=ward'))).me;
    const before = await standing();

    const [first] = await list(cast.coordinator, '/assignments');
    await ok(cast.coordinator.post(`/assignments/${first.id}/review`, { status: 'approved' }));

    const after = await standing();
    expect(after.points).toBe(before.points + 50);
    expect(after.rank).toBeLessThan(before.rank);
  });

  test('one event is on now, and the next starts in two hours', async () => {
    const events = (await list(cast.volunteer, '/events')).slice(0, 2);
    const hoursAway = events.map(({ startsAt }) => (Date.parse(startsAt) - Date.now()) / HOUR);
    expect(hoursAway).toEqual([expect.closeTo(0, 0), expect.closeTo(2, 0)]);
  });

  test('the volunteer has sent a result for only one of three offices', async () => {
    const sent = await rows(
      `select office, count(r.id)::int from contests c
       left join results r on contest_id = c.id and reporter_id = ${cast.volunteer.id}
       where poll_date = '${contest.pollDate}' group by office order by office`,
    );
    expect(sent).toEqual([
      { office: 'House of Representatives', count: 0 },
      { office: 'President', count: 1 },
      { office: 'Senate', count: 0 },
    ]);
  });

  test('the volunteer has modules left to complete', async () => {
    const modules = await list(cast.volunteer, '/modules');
    expect(modules.filter(({ completedAt }) => !completedAt)).toHaveLength(2);
  });

  test('each login has its role', () => {
    const roles = Object.keys(LOGINS);
    expect(roles.map((role) => cast[role].user.role)).toEqual(roles);
  });
});
