import { MINUTE } from '@townbell/contract/time';
import { anArticle, givenArticle } from '@townbell/tests/content';
import { aPhoto } from '@townbell/tests/files';
import { inboxOf, latestNoticeOf, markRead, toldTo } from '@townbell/tests/notices';
import { listenAs } from '@townbell/tests/sockets';
import {
  givenCoordinator,
  givenOfficer,
  givenVolunteer,
  givenVolunteers,
  HOME,
  IN_OTHER_STATE,
  IN_OTHER_WARD,
  LGA,
  NEXT_DOOR,
  STATE,
  WARD,
} from '@townbell/tests/users';
import { countRows, ok, passTime } from '@townbell/tests/world';
import { describe, expect, test } from 'vitest';

/** By the ward's coordinator and for that ward, unless the test says otherwise. */
async function givenAnnouncement({ by, area = WARD, ...details } = {}) {
  const author = by ?? (await givenCoordinator());
  const article = await givenArticle({
    by: author,
    unitId: (await author.unit(area)).id,
    ...details,
  });
  return { author, article, path: `/news/${article.id}` };
}

const titlesFor = async (user, query = '') =>
  (await ok(user.get(`/news${query}`))).items.map(({ title }) => title);

describe('areas', () => {
  test('a user sees the news of their polling unit and the places above it', async () => {
    const by = await givenOfficer();
    for (const area of [STATE, LGA, WARD, HOME, NEXT_DOOR, IN_OTHER_WARD])
      await givenAnnouncement({ by, area, title: area });

    expect(await titlesFor(await givenVolunteer())).toEqual([HOME, WARD, LGA, STATE]);
  });

  test('an officer’s article that names no area is for the nation', async () => {
    const { title } = await givenArticle();

    expect(await titlesFor(await givenVolunteer({ home: IN_OTHER_STATE }))).toEqual([title]);
  });

  test('a coordinator’s that names no area is for their own', async () => {
    expect((await givenArticle({ by: await givenCoordinator() })).unit.code).toBe(WARD);
  });

  test('a coordinator cannot publish to a wider area', async () => {
    const by = await givenCoordinator();

    const reply = await by.post('/news', anArticle({ unitId: (await by.unit(LGA)).id }));

    expect(reply.status).toBe(403);
  });

  test('a coordinator finds what was published in their area, though they live elsewhere', async () => {
    const { article } = await givenAnnouncement();

    const coordinator = await givenCoordinator({ scope: LGA, home: IN_OTHER_STATE });

    expect(await titlesFor(coordinator, '?view=managed')).toEqual([article.title]);
  });

  test('another ward cannot open it', async () => {
    const { path } = await givenAnnouncement();

    expect((await (await givenVolunteer({ home: IN_OTHER_WARD })).get(path)).status).toBe(404);
  });

  test.each([
    [HOME, 200],
    [IN_OTHER_WARD, 404],
  ])('its picture answers someone from %s with %i', async (home, status) => {
    const { author, article } = await givenAnnouncement();
    const { url } = await ok(author.upload('news', article.id, await aPhoto()));

    expect((await (await givenVolunteer({ home })).get(url)).status).toBe(status);
  });
});

describe('a coordinator', () => {
  test('cannot publish as Official', async () => {
    const reply = await (await givenCoordinator()).post('/news', anArticle({ official: true }));

    expect(reply.status).toBe(403);
  });

  test('cannot add the Official tag by editing', async () => {
    const { author, article, path } = await givenAnnouncement();

    expect((await author.put(path, { ...article, official: true })).status).toBe(403);
  });

  test('cannot change their own once an officer has tagged it Official', async () => {
    const { author, article, path } = await givenAnnouncement();
    await ok((await givenOfficer()).put(path, { ...article, official: true }));

    expect((await author.delete(path)).status).toBe(403);
  });

  test('cannot retract what an officer told their ward', async () => {
    const { path } = await givenAnnouncement({ by: await givenOfficer() });

    expect((await (await givenCoordinator()).delete(path)).status).toBe(403);
  });

  test('can retract what was published in a place under them', async () => {
    const { path } = await givenAnnouncement();

    expect((await (await givenCoordinator({ scope: LGA })).delete(path)).status).toBe(200);
  });
});

describe('an urgent one', () => {
  const urgent = { priority: 'urgent' };

  test.each([
    [HOME, ['announcement.urgent']],
    [IN_OTHER_WARD, []],
  ])('gives someone from %s the notices %j', async (home, kinds) => {
    const user = await givenVolunteer({ home });

    await givenAnnouncement(urgent);

    expect(await toldTo(user)).toEqual(kinds);
  });

  test('is the only priority that notifies', async () => {
    await givenAnnouncement({ priority: 'important' });

    expect(await countRows('notices')).toBe(0);
  });

  test('is stored once, however many it reaches', async () => {
    await givenVolunteers(3);

    await givenAnnouncement(urgent);

    expect(await countRows('notices')).toBe(1);
  });

  test('gives the nation’s phones a minute over which to fetch their inboxes', async () => {
    const socket = await listenAs(await givenVolunteer());

    await givenArticle(urgent);

    const heard = await socket.hears('changed', ({ topics }) => topics.includes('notices'));
    expect(heard.spreadMs).toBe(MINUTE);
  });

  test('is not in the inbox of someone who joins later', async () => {
    await givenAnnouncement(urgent);
    passTime(MINUTE);

    expect(await toldTo(await givenVolunteer())).toEqual([]);
  });

  test('stays unread for one user when another marks it', async () => {
    const [one, other] = await givenVolunteers(2);
    await givenAnnouncement(urgent);

    await markRead(one, { ids: [(await latestNoticeOf(one)).id] });

    expect((await inboxOf(other)).unread).toBe(1);
  });

  test('is read in the inbox once it has been read in the news', async () => {
    const user = await givenVolunteer();
    const { path } = await givenAnnouncement(urgent);

    await ok(user.post(`${path}/read`));

    expect((await inboxOf(user)).unread).toBe(0);
  });

  test('leaves the inbox when it is retracted', async () => {
    const user = await givenVolunteer();
    const { author, path } = await givenAnnouncement(urgent);

    await ok(author.delete(path));

    expect(await toldTo(user)).toEqual([]);
  });
});

describe('read marks', () => {
  test('the author is told how many others have read it, each counted once', async () => {
    const { author, path } = await givenAnnouncement();
    const [one, other] = await givenVolunteers(2);

    for (const reader of [one, one, other, author]) await ok(reader.post(`${path}/read`));

    expect((await ok(author.get(path))).readCount).toBe(2);
  });

  test('nobody else is told the count', async () => {
    const { path } = await givenAnnouncement();

    expect(await ok((await givenOfficer()).get(path))).not.toHaveProperty('readCount');
  });

  test('there is no count for one polling unit, where it could say who', async () => {
    const { author, path } = await givenAnnouncement({ area: HOME });

    expect(await ok(author.get(path))).not.toHaveProperty('readCount');
  });

  test('the list says which the user has yet to read', async () => {
    const [user, by] = [await givenVolunteer(), await givenCoordinator()];
    await ok(user.post(`${(await givenAnnouncement({ by })).path}/read`));
    await givenAnnouncement({ by });

    expect((await ok(user.get('/news'))).items).toMatchObject([
      { unread: true },
      { unread: false },
    ]);
  });

  test('they are in the reader’s data export', async () => {
    const [user, { article, path }] = [await givenVolunteer(), await givenAnnouncement()];

    await ok(user.post(`${path}/read`));

    expect((await ok(user.get('/me/export'))).articlesRead).toMatchObject([{ id: article.id }]);
  });
});
