import { givenDeclared } from '../support/declared';
import { givenContest, givenVerifiedResult, tallyOf } from '../support/reports';
import { givenOfficer, LGA, STATE } from '../support/users';
import { dataUri, fill, openAppAs, openMenu, phone, see, seeNoMore, tap } from './app';

/** A seat of two LGAs, with one sheet: OAK 141, ELM 118 and FIG 47. */
async function givenSeat() {
  const seat = await givenContest({ areas: [LGA, '24/12'] });
  await givenVerifiedResult(seat);
  return seat;
}

async function openTally() {
  await openAppAs(await givenOfficer());
  await openMenu('Situation Room');
  await tap('Tally');
}

async function chooseFile(csv) {
  phone.nextDocument = { ...phone.keep(dataUri(csv), 'text/csv'), label: 'declared.csv' };
  await tap('Choose a file');
}

const declaredVotes = async (seat) =>
  (await tallyOf(await givenOfficer(), seat, STATE)).declared.votes;

test("an officer enters a seat's declared result, and a blank party stays unknown", async () => {
  const seat = await givenSeat();
  await openTally();

  await tap('Enter declared');
  await fill({ Source: 'Form EC8D', OAK: '41', ELM: '1,200' });
  await tap('Save declared result');

  await see('OAK was declared 100 fewer votes than our sheets show.');
  expect(await declaredVotes(seat)).toEqual({ OAK: 41, ELM: 1200 });
});

test("a colleague's correction of another party is shown, and kept beside ours", async () => {
  const seat = await givenSeat();
  await givenDeclared(seat, STATE, { OAK: 41, ELM: 12 });
  await openTally();
  await tap('Correct declared');
  await fill({ OAK: '410' });
  await givenDeclared(seat, STATE, { OAK: 41, ELM: 120 });

  await tap('Save correction');
  await see('ELM is now: 120');
  await tap('Save correction');

  await seeNoMore('Save correction');
  expect(await declaredVotes(seat)).toEqual({ OAK: 410, ELM: 120 });
});

test('a form with no figures says so', async () => {
  await givenSeat();
  await openTally();
  await tap('Enter declared');
  await fill({ Source: 'Form EC8D' });

  await tap('Save declared result');

  await see('Enter the votes of at least one party.');
});

test('an officer imports a file once its bad row is put right', async () => {
  await givenSeat();
  await openTally();
  await tap('Import declared');
  await chooseFile('code,OAK\n24/11,41\n24/99,5');
  await see(/^Row 3: 24\/99 is not in the register/);

  await chooseFile('code,OAK\n24/11,41\n24/12,5');
  await fill({ Source: 'The Gazette' });
  await tap('Import 2 results');

  await see('2 declared results saved.');
});

test('a shortfall leads down to its sheets', async () => {
  await givenDeclared(await givenSeat(), LGA, { OAK: 41 });
  await openTally();

  for (const name of ['Shortfalls', 'OAK · Harbour LGA', 'Bell Square', 'Town Hall I'])
    await tap(name);

  await see('Governor result, 24/11/01/001');
});
