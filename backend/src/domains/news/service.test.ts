import { givenArticle } from '@townbell/tests/content';
import { aPhoto, storedFiles } from '@townbell/tests/files';
import { givenOfficer, givenVolunteer } from '@townbell/tests/members';
import { ok, readAllPages } from '@townbell/tests/world';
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

  expect([(await by.get(`/news/${id}`)).status, storedFiles().length]).toEqual([404, 0]);
});

test('a queued repeat does not bring a retracted article back', async () => {
  const by = await givenOfficer();
  await by.delete(`/news/${(await givenArticle({ by, clientId: 'same' })).id}`);

  await givenArticle({ by, clientId: 'same' });

  expect((await by.get('/news')).body.items).toEqual([]);
});
