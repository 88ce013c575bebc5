import { DAY, lagosDay } from '@townbell/contract/time';
import { formatDay } from '@townbell/mobile/format/times';
import { changeParties, givenContest, givenResult, tallyOf, verify } from '../support/reports';
import { givenAdmin, givenOfficer, givenVolunteer, IN_OTHER_LGA, LGA } from '../support/users';
import { countRows, world } from '../support/world';
import {
  dataUri,
  fill,
  openAppAs,
  openMenu,
  phone,
  phoneHasCached,
  restartApp,
  screen,
  see,
  seeLabel,
  seeNoMore,
  takePhotos,
  tap,
  waitFor,
} from './app';

const COUNTS = { 'Registered voters': '750', 'Accredited voters': '312', 'Rejected ballots': '6' };

async function enterCounts(accredited = '312') {
  await fill({ ...COUNTS, 'Accredited voters': accredited });
  await tap('Next: party votes');
}

async function enterVotes(OAK = '141') {
  await fill({ OAK, ELM: '118' });
  await tap('The rest are 0');
  await tap('Next: sheet photo');
}

async function photographAndSend(button = 'Send result') {
  await takePhotos(1);
  await tap('Next: last look');
  await tap(button);
}

async function sendSheet() {
  await enterCounts();
  await enterVotes();
  await photographAndSend();
}

async function openSheet(name = 'Governor') {
  await tap('Result');
  await tap(name);
}

async function openFormAsObserver() {
  const contest = await givenContest();
  await openAppAs(await givenVolunteer());
  await openSheet();
  return contest;
}

async function givenGeneralElection() {
  const pollDate = lagosDay(Date.now());
  await givenContest({ name: 'Senate: LAGOS WEST', office: 'Senate', pollDate, areas: [LGA] });
  await givenContest({ name: 'Senate: LAGOS EAST', office: 'Senate', pollDate, areas: ['24/12'] });
  await givenContest({ name: 'President', office: 'President', pollDate, areas: [''] });
  await givenContest({ office: 'Governor', pollDate: lagosDay(Date.now() + 21 * DAY) });
}

const sheetsOffered = () =>
  screen
    .queryAllByText(/^(President|Governor|Lagos (West|East))$/)
    .map((text) => text.props.children);

test('check 5: more accredited than registered is blocked, with the error on the accredited field', async () => {
  await openFormAsObserver();

  await enterCounts('812');

  await see('Accredited cannot be more than the 750 registered.');
  expect(await seeLabel('Accredited voters')).toHaveProp(
    'accessibilityHint',
    'Accredited cannot be more than the 750 registered.',
  );
  await see('Step 1 of 4');
});

test('the error goes as soon as the figure is put right', async () => {
  await openFormAsObserver();
  await enterCounts('812');
  await see(/Accredited cannot be more/);

  await fill({ 'Accredited voters': '312' });

  await seeNoMore(/Accredited cannot be more/);
});

test('a party left blank is not taken for 0', async () => {
  await openFormAsObserver();
  await enterCounts();

  await fill({ OAK: '141', ELM: '118' });
  await tap('Next: sheet photo');

  await see('Enter a whole number from 0 to 100,000.');
});

test('more votes than accredited voters are blocked', async () => {
  await openFormAsObserver();
  await enterCounts();

  await enterVotes('400');

  await see('Votes and rejected ballots come to 524, more than the 312 accredited.');
});

test("after a restart with no signal, an observer is offered their unit's sheets for the nearest day", async () => {
  await givenGeneralElection();
  await openAppAs(await givenVolunteer());
  await phoneHasCached('/contests');
  phone.setSignal(false);
  restartApp();

  await tap('Result');

  await waitFor(() => expect(sheetsOffered()).toEqual(['President', 'Lagos West']));
});

test("today's sheets are offered though the phone's own date is three weeks out", async () => {
  await givenGeneralElection();
  const observer = await givenVolunteer();
  const realNow = Date.now;
  const wrongClock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 21 * DAY);
  await openAppAs(observer);
  await tap('Result');
  await see('President').finally(() => wrongClock.mockRestore());
});

test("another polling day's sheets are one tap away", async () => {
  await givenGeneralElection();
  await openAppAs(await givenVolunteer());
  await tap('Result');

  await tap(formatDay(Date.now() + 21 * DAY));

  await waitFor(() => expect(sheetsOffered()).toEqual(['Governor']));
});

test("one sheet's figures are not carried over to another", async () => {
  await givenGeneralElection();
  await openAppAs(await givenVolunteer());
  await openSheet('President');
  await fill(COUNTS);
  await tap('Back');
  await see('Unfinished');

  await tap('Lagos West');

  expect(await seeLabel('Registered voters')).toHaveDisplayValue('');
});

test('a result made with no signal can be read while it waits', async () => {
  await openFormAsObserver();
  phone.setSignal(false);
  await sendSheet();

  await tap('Waiting to send');

  await seeLabel('OAK: 141');
});

test('a result made with no signal arrives later, with its sheet', async () => {
  await openFormAsObserver();
  phone.setSignal(false);
  await sendSheet();
  await see('Waiting to send');

  phone.setSignal(true);

  await waitFor(async () =>
    expect(await countRows('results r where sheet_url(r) is not null')).toBe(1),
  );
});

test('a sheet is marked as verified as soon as an officer verifies it', async () => {
  const by = await givenVolunteer();
  const result = await givenResult(await givenContest(), { by });
  await openAppAs(by);
  await tap('Result');
  await see('Sent');

  await verify(await givenOfficer(), result);

  await see('Verified');
});

test('a sheet that really breaks the rules goes as irregular, without retyping', async () => {
  const contest = await openFormAsObserver();
  await enterCounts('812');

  await tap('Yes, send it as irregular');
  await tap('Next: party votes');
  await enterVotes();
  await photographAndSend('Send as irregular');

  await see('Sent as irregular');
  expect((await tallyOf(await givenOfficer(), contest)).units).toMatchObject({
    irregular: 1,
    pending: 0,
  });
});

test('the choice to send as irregular does not outlast the figures that it was made on', async () => {
  await openFormAsObserver();
  await enterCounts('812');
  await tap('Yes, send it as irregular');

  await enterCounts('3120');

  await see('Does the sheet really say this?');
});

test('when Android ends the app behind the camera, the form returns with its figures and the photo', async () => {
  await openFormAsObserver();
  await enterCounts();
  await enterVotes();
  phone.endsAppAtCamera = true;
  await tap('Take photo');

  restartApp();

  await seeLabel('Remove photo 1');
  await tap('Next: last look');
  await seeLabel('OAK: 141');
});

test('a draft asks for a party that is new, and drops one that has gone', async () => {
  const contest = await openFormAsObserver();
  await enterCounts();
  await enterVotes();
  await see('Step 3 of 4');
  await changeParties(contest, ['OAK', 'FIG', 'ASH']);
  restartApp();

  await openSheet();
  await see('The ballot has changed: added ASH · removed ELM.');
  await fill({ ASH: 'NIL' });
  await tap('Next: sheet photo');
  await photographAndSend();

  await see('Sent');
  expect(await world().services.db.rows('select votes from results')).toEqual([
    { votes: { OAK: 141, FIG: 0, ASH: 0 } },
  ]);
});

test('"Correct this" reopens the figures and photo, and the earlier result becomes Corrected', async () => {
  const by = await givenVolunteer();
  await givenResult(await givenContest(), { by });
  await openAppAs(by);
  await tap('Result');
  await tap('Sent');

  await tap('Correct this');
  await tap('Next: party votes');
  await fill({ OAK: '114' });
  for (const button of ['Next: sheet photo', 'Next: last look', 'Send result']) await tap(button);

  await see('Result sheets');
  await tap('Back');
  await openMenu('My reports');
  await see('Corrected');
});

test('a result refused on arrival keeps its figures and photo, says why, and can be resubmitted', async () => {
  const contest = await openFormAsObserver();
  await enterCounts();
  await enterVotes();
  const admin = await givenAdmin();
  await admin.put(`/contests/${contest.id}`, {
    ...contest,
    unitIds: [(await admin.unit('24/12')).id],
  });
  await photographAndSend();
  await see('Not accepted');
  await tap('Back');
  await openMenu('My reports');
  await see('That polling unit does not vote in Governor.');

  await tap('Edit and send again');
  await tap('Change unit or contest');
  await tap('Polling unit');
  await fill({ 'Polling unit code': IN_OTHER_LGA });
  await tap(/^Use /);
  await tap('Governor');
  for (const step of ['party votes', 'sheet photo', 'last look']) await tap(`Next: ${step}`);
  await tap('Send result');

  await waitFor(async () => expect(await countRows('media')).toBe(1));
});

test('a result whose photo is refused cannot be sent without one', async () => {
  await openFormAsObserver();
  phone.makePhoto = async () => dataUri('not a photo');
  await sendSheet();

  await tap('File not accepted');

  await see('Take another');
  expect(screen.queryByText('Send without it')).toBeNull();
});
