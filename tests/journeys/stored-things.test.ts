import { givenArticle } from '../support/content.ts';
import { givenTask } from '../support/tasks.ts';
import { givenOfficer, givenVolunteer } from '../support/users.ts';
import { ok } from '../support/world.ts';
import {
  fill,
  link,
  openAppAs,
  openMenu,
  phone,
  phoneHasCached,
  restartApp,
  screen,
  see,
  seeLabel,
  tap,
} from './app.tsx';
import { phoneHasSaved } from './saved-replies.ts';

afterEach(() => jest.restoreAllMocks());

async function restartWithDamaged(key) {
  jest.spyOn(console, 'warn').mockReturnValue();
  await phone.device.storage.set(key, '{"descri');
  restartApp();
}

test('the app starts with one unreadable draft, and still has the others', async () => {
  const { id } = await openAppAs(await givenVolunteer());
  await tap('Report');
  await fill({ Description: 'Cash is changing hands.' });
  await tap('Back');

  await restartWithDamaged(`draft:${id}:form:CivicReport{}`);

  await tap('Report');
  expect(await seeLabel('Description')).toHaveDisplayValue('Cash is changing hands.');
});

test('the outbox says so when an item cannot be read', async () => {
  const { id } = await openAppAs(await givenVolunteer());

  await restartWithDamaged(`outbox:${id}:report-1`);

  await openMenu('Outbox');
  await see(/^1 item saved on this phone cannot be read/);
});

test("a member's own tasks and reports are among the last replies to be evicted", async () => {
  await openAppAs(await givenVolunteer());

  await phoneHasSaved('"mine"', '"essential":true');
  await phoneHasSaved('/me/reports', '"essential":true');
});

/** Reads an article, and then opens it again after it was retracted with the phone out of signal. */
async function openRetractedArticle() {
  const officer = await givenOfficer();
  const article = await givenArticle({ by: officer });
  await openAppAs(await givenVolunteer());
  await tap(article.title);
  await phoneHasCached(`/news/${article.id}`);
  phone.setSignal(false);
  await ok(officer.delete(`/news/${article.id}`));
  phone.setSignal(true);
  // The words depend on which answer comes first: the article's own, or the list of retractions.
  await see(/has been (withdrawn|retracted)/);
  return article;
}

test('a retracted article says so, and offers no Retry', async () => {
  await openRetractedArticle();

  expect(screen.queryByText('Retry')).toBeNull();
});

test('a retracted article does not come back with no signal', async () => {
  const { title } = await openRetractedArticle();

  phone.setSignal(false);
  restartApp();

  await see('in your ward');
  expect(screen.queryByText(title)).toBeNull();
});

/** Has every reply say `later` in place of `now`, as a later server's might. */
function givenLaterServer(now, later) {
  const { adapter } = link;
  link.adapter = async (config) => {
    const reply = await adapter(config);
    return { ...reply, data: reply.data.replaceAll(now, later) };
  };
}

test.each([
  ['points reason', '"reason":"dailyLogin"', '"reason":"longStreak"', 'Long streak'],
  ['role', '"role":"volunteer"', '"role":"partyAgent"', 'Party agent'],
])('Profile shows a %s that a later server adds', async (_, now, later, words) => {
  givenLaterServer(now, later);
  await openAppAs(await givenVolunteer());

  await tap('Profile');

  await see(words);
});

test('a task status that a later server adds is shown by name', async () => {
  await givenTask();
  givenLaterServer('"status":"open"', '"status":"onHold"');
  await openAppAs(await givenVolunteer());

  await tap('Tasks');

  await see('On hold');
});

test.each([
  ['Unable to download a file: timeout', /^The download did not finish/],
  ['write failed: ENOSPC (No space left on device)', /^Your phone is full/],
])('a download that fails with "%s" names its cause', async (failure, words) => {
  jest.spyOn(console, 'warn').mockReturnValue();
  phone.device.handoff.shareDownload = () => Promise.reject(new Error(failure));
  await openAppAs(await givenVolunteer());
  await openMenu('Account and privacy');

  await tap('Download my data');

  await see(words);
});
