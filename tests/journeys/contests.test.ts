import { givenContest } from '../support/reports';
import { givenAdmin } from '../support/users';
import { fill, openAppAs, openMenu, pickTime, see, seeNoMore, tap } from './app';

async function openContests() {
  const admin = await openAppAs(await givenAdmin());
  await openMenu('Contests');
  return admin;
}

test('an admin makes a nationwide contest from the list of registered parties', async () => {
  const admin = await openContests();
  await tap('New contest');

  await fill({ Name: 'Presidential' });
  await tap('President');
  await pickTime('Polling day', '2040-01-16T00:30:00+01:00');
  await tap('Add an area');
  await tap('Use all of Nigeria');
  await tap('Save contest');

  await see('Mon 16 Jan 2040 · Nigeria');
  expect((await admin.get('/contests')).body.items).toMatchObject([
    { office: 'President', parties: { length: 22 } },
  ]);
});

test('an admin searches the contests', async () => {
  await givenContest({ name: 'Senate: Kano North' });
  await givenContest({ name: 'Senate: Lagos West' });
  await openContests();
  await see('Senate: Kano North');

  await fill({ 'Search contests': 'lagos' });

  await seeNoMore('Senate: Kano North');
  await see('Senate: Lagos West');
});

test('an admin closes a whole polling day', async () => {
  for (const name of ['Governor', 'Assembly']) await givenContest({ name, pollDate: '2040-01-16' });
  await openContests();
  await tap('Mon 16 Jan 2040');

  await tap('Close the day');
  await tap('Close 2 contests');

  await see('0 open · 2 closed');
});

test('an admin deletes a contest before its polling day', async () => {
  await givenContest({ pollDate: '2040-01-16' });
  await openContests();
  await tap('Governor');

  await tap('Delete contest');
  await tap('Yes, delete it');

  await see('No contests yet');
});

test('an admin is asked before a contest is closed', async () => {
  await givenContest({ name: 'Senate: Kano North' });
  await openContests();

  for (const name of ['Senate: Kano North', 'Close contest', 'Yes, close it']) await tap(name);

  await see('Reopen contest');
});
