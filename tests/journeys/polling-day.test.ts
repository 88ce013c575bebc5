import { DAY } from '@townbell/contract/time';
import {
  atClock,
  givenObserver,
  givenPollingDay,
  NOT_HELD,
  openedAt,
  postingsOf,
} from '../support/postings';
import { tallyOf } from '../support/reports';
import {
  givenCoordinator,
  givenOfficer,
  givenVolunteer,
  IN_OTHER_LGA,
  LGA,
  NEXT_DOOR,
} from '../support/users';
import { countRows, world } from '../support/world';
import {
  fill,
  handedOff,
  openAppAs,
  openMenu,
  phone,
  phoneHasCached,
  restartApp,
  screen,
  see,
  seeLabel,
  seeNoMore,
  tap,
  waitFor,
} from './app';
import { answer, sendSheet } from './observing';

let contest;
beforeEach(async () => {
  world().setTime(atClock('10:15'));
  contest = await givenPollingDay();
});

async function openMyPosting() {
  await openMenu('Election monitoring');
  await tap('My posting');
}

async function openOverview() {
  const officer = await openAppAs(await givenOfficer());
  await openMenu('Situation Room');
  return officer;
}

const plainCounts = () =>
  world().services.db.one(
    `select count(*)::int as posted, count(*) filter (where answers <> '{}')::int as arrived,
       count(distinct pu_id) filter (where answers ? 'opened')::int as reporting,
       count(distinct pu_id) filter (where answers #>> '{opened,at}' <= $1)::int as open,
       (select count(*)::int from results where status = 'pending') as sheets
     from postings`,
    [atClock('09:30')],
  );

test('a posted observer gets through the day with no signal, and the Overview then equals plain counts', async () => {
  await givenObserver({ answers: openedAt('10:00') });
  await givenObserver({ at: NEXT_DOOR });
  await openAppAs(await givenVolunteer());
  await openMyPosting();
  await tap('Polling unit');
  await fill({ 'Polling unit code': IN_OTHER_LGA });
  await tap(/^Use Jetty/);
  await tap('I will observe here');
  await see('Works with no signal');
  await phoneHasCached('/units/around');

  phone.setSignal(false);
  restartApp();
  await answer('I have arrived');
  await answer('Voting opened', '10:00', 'Complete', 'Working');
  await answer('Voting opened', '09:00', 'Some missing', 'Working');
  await see('09:00 · materials missing · BVAS working');
  await answer('Votes counted', 'Counted, and the result posted');
  await sendSheet('President');
  restartApp();
  await tap('Report incident');
  for (const choice of ['Violence', 'High']) await tap(choice);
  await fill({ Description: 'Men are trying to take the ballot box.' });
  await tap('Send report');
  await seeNoMore('Send report');
  phone.setSignal(true);
  await waitFor(async () =>
    expect(await countRows(`incidents where unit_code = '${IN_OTHER_LGA}'`)).toBe(1),
  );

  expect(await plainCounts()).toEqual({ posted: 3, arrived: 2, reporting: 2, open: 1, sheets: 1 });
  await openOverview();
  await see('1 serious report has no officer');
  await seeLabel('2 of 3 observers arrived');
  await seeLabel('1 sheet waiting');
  await tap('Opened');
  await seeLabel('Open by 09:30: 1 of 2');
  await seeLabel('Materials missing: 1 of 2');
});

test('a phone that last had signal the day before knows that polling day has come', async () => {
  world().setTime(new Date(Date.parse(atClock('07:00')) - DAY));
  await openAppAs(await givenObserver());
  await phoneHasCached('/me/postings');
  expect(screen.queryByText('I have arrived')).toBeNull();
  phone.setSignal(false);

  const realNow = Date.now;
  const tomorrow = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + DAY);
  restartApp();

  await see('I have arrived').finally(() => tomorrow.mockRestore());
});

test('an observer can withdraw', async () => {
  const observer = await openAppAs(await givenObserver());
  await openMyPosting();

  await tap('Withdraw');
  await tap('Yes, withdraw');

  await waitFor(async () => expect(await postingsOf(observer)).toEqual([]));
});

test('an officer confirms that no election was held, and the tally counts it', async () => {
  await givenObserver({ answers: NOT_HELD });
  const officer = await openOverview();

  for (const name of ['Call and confirm', 'Town Hall I', 'Confirm not held', 'Yes, confirm'])
    await tap(name);

  await see('An officer has confirmed that no election was held here.');
  expect((await tallyOf(officer, contest)).units.notHeld).toBe(1);
});

test('an officer calls the observer at a silent unit', async () => {
  const observer = await givenObserver();
  await openOverview();

  for (const name of ['Silent units', 'Town Hall I', 'Show reporter', 'Call']) await tap(name);

  expect(await handedOff('dial')).toBe(observer.user.phone);
});

test("one tap shares a state's briefing", async () => {
  await openOverview();
  await tap('Lagos');
  await see('Harbour');

  await tap('Share briefing');

  expect(await handedOff('shareText')).toContain('BRIEFING: LAGOS');
});

test("a coordinator sees each ward's count, which leads no further", async () => {
  await givenObserver();
  await openAppAs(await givenCoordinator({ scope: LGA }));

  await openMenu('Observer coverage');

  await see('1 of 3 units · 33%');
  expect(screen.queryByRole('button', { name: 'Bell Square' })).toBeNull();
});
