import {
  givenAdmin,
  givenOfficer,
  givenVolunteer,
  HOME,
  IN_OTHER_WARD,
} from '../support/members.ts';
import { givenContest, givenResult, givenVerifiedResult } from '../support/reports.ts';
import { countRows } from '../support/world.ts';
import {
  fill,
  openAppAs,
  openMenu,
  phone,
  phoneHasCached,
  pickTime,
  restartApp,
  see,
  seeLabel,
  seeNoMore,
  sharedText,
  takePhotos,
  tap,
  waitFor,
} from './app.tsx';

async function enterCounts(accredited = '312') {
  await tap('Result');
  await tap('Governor');
  await tap('Next: voters');
  await fill({
    'Registered voters': '750',
    'Accredited voters': accredited,
    'Rejected ballots': '6',
  });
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

async function openFormAsObserver() {
  const contest = await givenContest();
  await openAppAs(await givenVolunteer());
  return contest;
}

async function openSituationRoom(tab) {
  await openAppAs(await givenOfficer());
  await openMenu('Situation Room');
  await tap(tab);
}

test('check 5: more accredited than registered is blocked, with the error on the accredited field', async () => {
  await openFormAsObserver();

  await enterCounts('812');

  await see('Accredited cannot be more than the 750 registered.');
  expect(await seeLabel('Accredited voters')).toHaveProp(
    'accessibilityHint',
    'Accredited cannot be more than the 750 registered.',
  );
  await see('Step 2 of 5');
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

test('a result can be made with no signal though its form was never opened, and arrives later', async () => {
  await openFormAsObserver();
  await phoneHasCached('/contests');
  phone.setSignal(false);
  restartApp();
  await enterCounts();
  await enterVotes();
  await photographAndSend();
  await see('Waiting to send');

  phone.setSignal(true);

  await tap('Pending');
  await seeLabel('OAK: 141');
  await seeLabel('Open the sheet');
});

test('a sheet that really breaks the rules goes as an incident, without retyping', async () => {
  await openFormAsObserver();
  await enterCounts('812');

  await tap('Report it as an incident');
  await tap('Next: party votes');
  await enterVotes();
  await photographAndSend('Send as an incident');

  await tap('The result sheet for Governor does not add up.');
  await seeLabel('Accredited: 812');
  expect(await countRows('results')).toBe(0);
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

test('a result refused on arrival keeps its figures and photo, says why, and can be mended', async () => {
  const contest = await openFormAsObserver();
  await enterCounts();
  await enterVotes();
  const admin = await givenAdmin();
  await admin.put(`/contests/${contest.id}`, {
    ...contest,
    unitIds: [(await admin.unit('24/11/02')).id],
  });
  await photographAndSend();
  await see('That polling unit does not vote in Governor.');

  await tap('Edit and send again');
  await tap('Polling unit');
  await fill({ 'Polling unit code': IN_OTHER_WARD });
  await tap('Use this place');
  await see('Yam Stalls');
  for (const step of ['voters', 'party votes', 'sheet photo', 'last look'])
    await tap(`Next: ${step}`);
  await tap('Send result');

  await see('Pending');
  expect(await countRows('media')).toBe(1);
});

test('Review next marks where a duplicate differs from the verified result', async () => {
  const contest = await givenContest();
  await givenVerifiedResult(contest);
  await givenResult(contest, { votes: { OAK: 141, ELM: 18, FIG: 47 } });
  await openSituationRoom('Review');

  await tap('Review next');

  await seeLabel('ELM: 18, differs from 118');
  await see('Replace verified');
});

test('"Verify and next" verifies one result and hands over the next', async () => {
  const contest = await givenContest();
  for (const at of [HOME, IN_OTHER_WARD]) await givenResult(contest, { at });
  await openSituationRoom('Review');
  await tap('Review next');

  await tap('Verify and next');
  await tap('Yes, verify');

  await see('Yam Stalls');
  await waitFor(async () => expect(await countRows('decisions')).toBe(1));
});

test('an officer overrules a verdict, and both decisions stay on the record', async () => {
  await givenVerifiedResult(await givenContest());
  await openSituationRoom('Feed');
  await tap(`Governor result, ${HOME}`);

  await tap('Overrule');
  await fill({ Reason: 'The stamp is forged.' });
  await tap('Mark as rejected');

  await see('Rejected by Ngozi Umeh');
  await see('Verified by Ngozi Umeh');
});

test('an open tally moves when another officer verifies a result', async () => {
  const contest = await givenContest();
  await openSituationRoom('Tally');
  await see('0 of 5 units');

  await givenVerifiedResult(contest);

  await see('1 of 5 units');
  await see('OAK ahead by 23');
});

test('a tally leads down to the sheet behind it', async () => {
  await givenVerifiedResult(await givenContest());
  await openSituationRoom('Tally');

  for (const place of ['Harbour', 'Bell Square', 'Town Hall I', `Governor result, ${HOME}`])
    await tap(place);

  await seeLabel('Open the sheet');
});

test("the CSV that an officer shares holds the area's results", async () => {
  await givenVerifiedResult(await givenContest());
  await openSituationRoom('Tally');

  await tap('Share CSV');

  expect(await sharedText()).toContain('"24/11/01/001",750,312,6,141,118,47');
});

test('an admin makes a nationwide contest from the list of registered parties', async () => {
  const admin = await openAppAs(await givenAdmin());
  await openMenu('Contests');
  await tap('New contest');

  await fill({ Name: 'Presidential' });
  await pickTime('Polling day', '2030-01-16T00:30:00+01:00');
  await tap('Add an area');
  await tap('Use all of Nigeria');
  await tap('Save contest');

  await see('Wed 16 Jan 2030 · Nigeria');
  expect((await admin.get('/contests')).body.items[0].parties).toHaveLength(22);
});
