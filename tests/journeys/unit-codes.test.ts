import { givenVolunteer } from '../support/users.ts';
import { fill, openAppAs, screen, see, seeLabel, tap } from './app.tsx';

const NOT_WHOLE = 'Not a whole code. It has 9 digits, like 24-11-01-002.';

/** The sheet opens with the user's own unit, 24/11/01/001, chosen. */
async function openUnitSheet() {
  await openAppAs(await givenVolunteer());
  await tap('Report');
  await tap('Nearest polling unit');
  await see('Use Town Hall I (24/11/01/001)');
}

async function typeKeyByKey(text) {
  for (let length = 1; length <= text.length; length += 1)
    await fill({ 'Polling unit code': text.slice(0, length) });
}

const seeNothingChosen = () =>
  screen.findByRole('button', { name: 'Use this place', disabled: true });

test.each([
  ['24-11-01-02O', NOT_WHOLE],
  ['24-11-01-0025', NOT_WHOLE],
  ['24110202', NOT_WHOLE],
  ['24-11-02', NOT_WHOLE],
  ['24-11-01-025', 'No polling unit here has that code.'],
])('typing %s chooses nothing, and says: %s', async (typed, error) => {
  await openUnitSheet();

  await typeKeyByKey(typed);

  await see(error);
  await seeNothingChosen();
});

test('emptying the box undoes what its code chose', async () => {
  await openUnitSheet();
  await typeKeyByKey('241101002');
  await see('Use Town Hall II (24/11/01/002)');

  await fill({ 'Polling unit code': '' });

  await seeNothingChosen();
});

test('choosing from a list empties the box', async () => {
  await openUnitSheet();
  await typeKeyByKey('24-11-01-002');

  await tap('Ward');

  expect(await seeLabel('Polling unit code')).toHaveDisplayValue('');
});

test('the box opens a keypad of digits', async () => {
  await openUnitSheet();

  expect(await seeLabel('Polling unit code')).toHaveProp('keyboardType', 'phone-pad');
});

test('the question before a change of polling unit names the new one', async () => {
  await openAppAs(await givenVolunteer());
  await tap('Profile');
  await tap('Change polling unit');
  await typeKeyByKey('PU: 24-11-02-001');

  await tap('Save Yam Stalls (24/11/02/001)');

  await see('Change to Yam Stalls (24/11/02/001)?');
});
