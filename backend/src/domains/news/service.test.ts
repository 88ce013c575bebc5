import { givenArticle } from '@townbell/tests/content';
import { aPhoto, storedFiles } from '@townbell/tests/files';
import { listenAs } from '@townbell/tests/sockets';
import { givenOfficer, givenVolunteer } from '@townbell/tests/users';
import { countRows, newClientId, ok, readAllPages } from '@townbell/tests/world';
import { expect, test } from 'vitest';

test('pinned articles come first, and then the newest, across pages', async () => {
  const by = await givenOfficer();
  const titles = Array.from({ length: 25 }, (_, i) => `Article ${i}`);
  await givenArticle({ by, title: 'Pinned', pinned: true });
  for (const title of titles) await givenArticle({ by, title });

  const seen = await readAllPages(await givenVolunteer(), '/news');

  expect(seen.map(({ title }) => title)).toEqual(['Pinned', ...titles.toReversed()]);
});

test('Home has the latest three, whatever is pinned', async () => {
  await givenArticle({ title: 'A', pinned: true });
  for (const title of ['B', 'C', 'D']) await givenArticle({ title });

  const home = await (await givenVolunteer()).get('/home');

  expect(home.body.news.map(({ title }) => title)).toEqual(['D', 'C', 'B']);
});

test('retracting an article takes its image with it', async () => {
  const by = await givenOfficer();
  const { id } = await givenArticle({ by });
  await ok(by.upload('news', id, await aPhoto()));

  await by.delete(`/news/${id}`);

  expect(storedFiles()).toEqual([]);
});

test('a queued repeat does not bring a retracted article back', async () => {
  const by = await givenOfficer();
  await by.delete(`/news/${(await givenArticle({ by, clientId: 'same' })).id}`);

  await givenArticle({ by, clientId: 'same' });

  expect((await by.get('/news')).body.items).toEqual([]);
});

test('a retracted article cannot be read', async () => {
  const by = await givenOfficer();
  const { id } = await givenArticle({ by });

  await by.delete(`/news/${id}`);

  expect((await by.get(`/news/${id}`)).status).toBe(404);
});

test('retracting twice is one entry in the audit log', async () => {
  const by = await givenOfficer();
  const { id } = await givenArticle({ by });

  await ok(by.delete(`/news/${id}`));
  await ok(by.delete(`/news/${id}`));

  expect(await countRows(`audit_entries where action = 'article.retract'`)).toBe(1);
});

test('phones are given a minute over which to fetch a new article', async () => {
  const socket = await listenAs(await givenVolunteer());

  await givenArticle();

  expect(await socket.hears('changed', ({ topics }) => topics.includes('news'))).toMatchObject({
    spreadMs: 60_000,
  });
});

test('an edit from an older copy is refused', async () => {
  const [article, officer] = [await givenArticle(), await givenOfficer()];
  await ok(officer.put(`/news/${article.id}`, { ...article, title: 'Moved to Friday' }));

  const reply = await officer.put(`/news/${article.id}`, { ...article, pinned: true });

  expect(reply.body.error.code).toBe('staleVersion');
});

async function givenPicturedArticle() {
  const officer = await givenOfficer();
  const article = await givenArticle({ by: officer });
  const { url } = await ok(officer.upload('news', article.id, await aPhoto()));
  const fields = { parentKind: 'news', parentId: article.id, replaces: url };
  return {
    officer,
    article,
    url,
    swap: (bytes, clientId = newClientId()) =>
      officer.postFile('/media', { ...fields, clientId }, bytes),
    picture: async () => (await ok(officer.get(`/news/${article.id}`))).imageUrl,
  };
}

test('a swap that fails leaves the picture', async () => {
  const { url, swap, picture } = await givenPicturedArticle();

  await swap('not a picture');

  expect(await picture()).toBe(url);
});

test('a swap that is sent twice leaves the new picture alone on disk', async () => {
  const { swap, picture } = await givenPicturedArticle();

  const { url } = await ok(swap(await aPhoto(), 'same'));
  await ok(swap(await aPhoto(), 'same'));

  expect(await picture()).toBe(url);
  expect(storedFiles()).toHaveLength(1);
});

test('a late copy of an edit that removed a picture does not remove the next one', async () => {
  const { officer, article, picture } = await givenPicturedArticle();
  const edit = { ...article, clientId: 'same', keepImage: false };
  await ok(officer.put(`/news/${article.id}`, edit));
  const { url } = await ok(officer.upload('news', article.id, await aPhoto()));

  await ok(officer.put(`/news/${article.id}`, edit));

  expect(await picture()).toBe(url);
});
