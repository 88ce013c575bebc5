import { fireEvent } from '@testing-library/react-native';
import {
  givenContest,
  givenIncident,
  givenIrregularSheet,
  givenResult,
  givenVerifiedResult,
  reject,
  sendIncident,
} from '../support/reports';
import { givenOfficer, givenVolunteer, HOME, IN_OTHER_WARD } from '../support/users';
import { ok, times, world } from '../support/world';
import {
  fill,
  openAppAs,
  openMenu,
  phone,
  restartApp,
  screen,
  see,
  seeLabel,
  sharedText,
  tap,
  waitFor,
} from './app';

const OTHER_VOTES = { votes: { OAK: 141, ELM: 18, FIG: 47 } };

async function openSituationRoom(tab) {
  const officer = await openAppAs(await givenOfficer());
  await openMenu('Situation Room');
  await tap(tab);
  return officer;
}

async function reviewNext() {
  const officer = await openSituationRoom('Review');
  await tap('Review next');
  return officer;
}

const statuses = async () =>
  (await world().services.db.rows('select status from results order by id')).map(
    (row) => row.status,
  );

test('"Verify and next" takes one tap, and the next unit is there even with no signal', async () => {
  const contest = await givenContest();
  for (const at of [HOME, IN_OTHER_WARD]) await givenResult(contest, { at });
  let handed = 0;
  phone.onReply = (url) => url === '/results/next' && (handed += 1);
  await reviewNext();
  await waitFor(() => expect(handed).toBeGreaterThanOrEqual(2));
  phone.setSignal(false);

  await tap('Verify and next');

  await see(IN_OTHER_WARD);
});

test.each([[['Menu', 'Review results']], [['1 result to review']]])(
  'from Home, tapping %j hands an officer the next result',
  async (taps) => {
    await givenResult(await givenContest());
    await openAppAs(await givenOfficer());
    for (const name of taps) await tap(name);
    await see('Verify and next');
  },
);

test('two differing sheets are shown side by side, and one tap settles both', async () => {
  const contest = await givenContest();
  await givenResult(contest);
  await givenResult(contest, OTHER_VOTES);
  await reviewNext();
  await seeLabel('ELM: 118 against 18');

  await tap('Sheet 2');
  await tap('Verify sheet 2');

  await waitFor(async () => expect(await statuses()).toEqual(['rejected', 'verified']));
});

test('a sheet that differs from the verified one replaces it, with a reason', async () => {
  const contest = await givenContest();
  await givenVerifiedResult(contest);
  await givenResult(contest, OTHER_VOTES);
  await reviewNext();

  await tap('Replace verified');
  await fill({ Reason: 'This photo is clearer.' });
  await tap('Verify sheet 2 instead');

  await waitFor(async () => expect(await statuses()).toEqual(['rejected', 'verified']));
});

test('an officer whose decision is refused is told in the line', async () => {
  const result = await givenResult(await givenContest());
  await reviewNext();
  await see('Verify and next');
  await reject(await givenOfficer(), result);

  await tap('Verify and next');

  await see(/Your decision on this unit was not accepted. Someone has already decided/);
});

test('an officer corrects a typo against the photo, for a second officer to verify', async () => {
  await givenResult(await givenContest());
  await reviewNext();

  await tap('Correct');
  await fill({ OAK: '114' });
  await tap('Send to a second officer');

  await see('Nothing for you to review');
  const second = await givenOfficer();
  await waitFor(async () => {
    const { result } = await ok(second.post('/results/next', {}));
    expect(result.submissions.map(({ votes }) => votes.OAK)).toEqual([141, 114]);
  });
});

test('a correction that changes nothing stays on its form', async () => {
  await givenResult(await givenContest());
  await reviewNext();
  await tap('Correct');

  await tap('Send to a second officer');

  await see('You have changed no figure.');
});

test('a refused correction opens again as it was typed', async () => {
  const result = await givenResult(await givenContest());
  await reviewNext();
  await tap('Correct');
  await fill({ OAK: '114' });
  await reject(await givenOfficer(), result);
  await tap('Send to a second officer');
  await see(/Your decision on this unit was not accepted/);

  await tap('Back');
  await tap('Edit and send again');

  await screen.findByDisplayValue('114');
});

test('an officer overrules a decision, and both stay on the record', async () => {
  await givenVerifiedResult(await givenContest());
  await openSituationRoom('Feed');
  await tap(`Governor result, ${HOME}`);

  await tap('Overrule');
  await fill({ Reason: 'The stamp is forged.' });
  await tap('Mark as rejected');

  await see('Rejected by Ngozi Umeh');
  await see('Verified by Ngozi Umeh');
});

test('a row stays in the Pending feed when a colleague decides on it', async () => {
  const result = await givenResult(await givenContest());
  await openSituationRoom('Feed');
  fireEvent.press(await screen.findByRole('radio', { name: 'Pending' }));
  await see(`Governor result, ${HOME}`);
  await see(/Live/);

  await reject(await givenOfficer(), result);

  await screen.findByRole('button', { name: 'Rejected' });
});

test("the feed's filters survive a change of tab", async () => {
  await openSituationRoom('Feed');
  await tap('Verified');

  await tap('Tally');
  await tap('Feed');

  await screen.findByRole('radio', { name: 'Verified', checked: true });
});

test('the count of new reports does not stop at a page', async () => {
  const by = await givenVolunteer();
  await givenIncident({ by });
  await openSituationRoom('Feed');
  await see('Vote buying');

  await times(25, () => sendIncident(by));

  await see('Show 25 new reports');
});

test('an open tally moves when another officer verifies a result', async () => {
  const contest = await givenContest();
  await openSituationRoom('Tally');
  await see('0 of 5 units');

  await givenVerifiedResult(contest);

  await see('1 of 5 units');
  await see('OAK ahead by 23');
});

test("an officer's choice of contest is remembered after a restart", async () => {
  await givenContest({ name: 'President', office: 'President', areas: [''] });
  await givenContest({ name: 'Senate: Kano North', office: 'Senate', areas: ['19'] });
  await openSituationRoom('Tally');
  for (const choice of ['Contest', 'Senate', 'Senate: Kano North']) await tap(choice);
  await see('0 of 1 unit');

  restartApp();
  await openMenu('Situation Room');
  await tap('Tally');

  await see('Senate: Kano North · Kano · unofficial');
});

test('a tally leads down to the sheet behind it', async () => {
  await givenVerifiedResult(await givenContest());
  await openSituationRoom('Tally');

  for (const unit of ['Harbour', 'Bell Square', 'Town Hall I', `Governor result, ${HOME}`])
    await tap(unit);

  await seeLabel('OAK: 141');
});

test("the CSV that an officer shares holds the area's results", async () => {
  await givenVerifiedResult(await givenContest());
  await openSituationRoom('Tally');

  await tap('Share CSV');

  expect(await sharedText()).toContain('"24/11/01/001",750,312,6,141,118,47');
});

test('the tally lists and shares its irregular units', async () => {
  await givenIrregularSheet(await givenContest(), { at: IN_OTHER_WARD });
  await openSituationRoom('Tally');
  await tap('Units not tallied');

  await tap('Irregular');
  await see('Yam Stalls');
  await tap('Share this list (CSV)');

  expect(await sharedText()).toContain(`"${IN_OTHER_WARD}","irregular"`);
});
