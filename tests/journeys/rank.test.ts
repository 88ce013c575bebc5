import { earnPoints } from '../support/tasks.ts';
import { givenVolunteers } from '../support/users.ts';
import { openAppAs, phone, see, seeLabel, tap } from './app.tsx';

test('Home shows the rank that the board has just shown', async () => {
  const [rival, user] = await givenVolunteers(2);
  await earnPoints(user, 10);
  await openAppAs(user);
  await tap('Ranking');
  await see('You are in the lead');
  await earnPoints(rival, 50);
  await see('40 behind #1');

  await tap('Home');

  await seeLabel('Number 2 in your ward');
});

test('with no signal, the board shows the rank that Home has just shown', async () => {
  const [rival, user] = await givenVolunteers(2);
  await earnPoints(rival, 10);
  await openAppAs(user);
  await tap('Ranking');
  await see('10 behind #1');
  await tap('Home');
  await earnPoints(user, 50);
  await seeLabel('Number 1 in your ward');

  phone.setSignal(false);
  await tap('Ranking');

  await see('You are in the lead');
});
