import { givenArticle } from '../support/content.ts';
import { aPhoto } from '../support/files.ts';
import { givenOfficer, givenVolunteer } from '../support/users.ts';
import { ok } from '../support/world.ts';
import {
  fill,
  link,
  openAppAs,
  phone,
  phoneHasCached,
  restartApp,
  screen,
  see,
  seeLabel,
  seeNoMore,
  takePhotos,
  tap,
} from './app.tsx';
import { beFirstToRefetch } from './refetching.ts';
import { phoneHasSaved } from './saved-replies.ts';

/** A volunteer whose phone has saved an article and the news list, and is showing the article. */
async function readArticle() {
  const officer = await givenOfficer();
  await givenArticle({ by: officer, title: 'Still standing' });
  const { id, title } = await givenArticle({ by: officer, official: true });
  await openAppAs(await givenVolunteer());
  await tap('All news');
  await phoneHasCached('/news');
  await tap(title);
  await phoneHasCached(`/news/${id}`);
  return { id, title, retract: () => ok(officer.delete(`/news/${id}`)) };
}

test('an article leaves the screen when it is retracted', async () => {
  const { retract } = await readArticle();

  await retract();

  await see('This article has been retracted.');
});

test('an article retracted while the phone was away does not come back with no signal', async () => {
  const { id, title, retract } = await readArticle();
  phone.setSignal(false);
  await retract();
  restartApp();
  await see(title);
  phone.setSignal(true);
  await seeNoMore(title);
  await phoneHasSaved('"/news/retracted"', `["${id}"]`);

  phone.setSignal(false);
  restartApp();
  await tap('All news');

  await see('Still standing');
  expect(screen.queryByText(title)).toBeNull();
});

test('a new article appears while News is open', async () => {
  beFirstToRefetch();
  await openAppAs(await givenVolunteer());
  await tap('All news');
  await phoneHasCached('/news');

  const { title } = await givenArticle();

  await see(title);
});

test('a code to dial is shown as it was typed', async () => {
  const { title } = await givenArticle({ body: 'Dial *347*8#' });
  await openAppAs(await givenVolunteer());

  await tap(title);

  await see('Dial *347*8#');
});

async function editPicturedArticle() {
  const colleague = await givenOfficer();
  const article = await givenArticle({ by: colleague });
  const { url } = await ok(colleague.upload('news', article.id, await aPhoto()));
  await openAppAs(await givenOfficer());
  await tap(article.title);
  await tap('Edit article');
  await see('Save changes');
  const picture = async () => (await ok(colleague.get(`/news/${article.id}`))).imageUrl;
  return { article, colleague, url, picture };
}

test("an article's form shows a colleague's change, and keeps what was typed", async () => {
  const { article, colleague } = await editPicturedArticle();
  await fill({ Article: 'Bring two pens.' });
  await ok(colleague.put(`/news/${article.id}`, { ...article, title: 'Moved to Friday' }));

  await tap('Save changes');

  await see('Title is now: Moved to Friday');
  expect(await seeLabel('Article')).toHaveDisplayValue('Bring two pens.');
});

test('an article keeps its picture until the new one has arrived', async () => {
  const { url, picture } = await editPicturedArticle();
  await takePhotos(1);
  void link.dropRequest('POST /media');

  await tap('Save changes');
  await see(/^We could not reach Townbell/);
  expect(await picture()).toBe(url);

  await tap('Save changes');
  await seeNoMore('Save changes');
  expect([url, null]).not.toContain(await picture());
});
