import { DAY } from '@townbell/contract/time';
import { earnPoints } from '../support/tasks.ts';
import { givenVolunteers } from '../support/users.ts';
import { openAppAs, phone, restartApp, screen, see, seeLabel, tap } from './app.tsx';
import { withPhoneClockAhead } from './phone-clock.ts';
import { phoneHasSaved } from './saved-replies.ts';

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

test("with no signal, yesterday's points are not called today's", async () => {
  const [user] = await givenVolunteers(1);
  await openAppAs(user);
  await see('+2 today');
  await phoneHasSaved('/home', '"pointsToday":2');
  phone.setSignal(false);

  await withPhoneClockAhead(DAY, async () => {
    restartApp();

    await seeLabel('2 points');
    expect(screen.queryByText('+2 today')).toBeNull();
  });
});
