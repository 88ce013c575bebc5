import { giveBack, logSeenBy, resetByAdmin, showReporter } from '../support/officers';
import { givenIncident } from '../support/reports';
import { givenOfficer, givenVolunteer } from '../support/users';
import { ok } from '../support/world';
import {
  handedOff,
  link,
  openAppAs,
  openMenu,
  phone,
  phoneHasCached,
  see,
  seeNoMore,
  tap,
} from './app';

async function openReportBy(by) {
  const incident = await givenIncident({ by });
  const officer = await openAppAs(await givenOfficer());
  await openMenu('Situation Room');
  await tap('Feed');
  await tap(/Cash is being handed out/);
  return { incident, officer };
}

test('an officer asks who reported, and calls them', async () => {
  const by = await givenVolunteer();
  await openReportBy(by);

  await tap('Show reporter');
  await see('Amina Bello');
  await tap('Call');

  expect(await handedOff('dial')).toBe(by.user.phone);
});

test("a reporter's name is not stored on the officer's phone", async () => {
  const { incident } = await openReportBy(await givenVolunteer({ fullName: 'Zainab Quadri' }));

  await tap('Show reporter');
  await see('Zainab Quadri');
  await phoneHasCached(`/incidents/${incident.id}`);

  const { storage } = phone.device;
  for (const key of await storage.keys()) expect(await storage.get(key)).not.toContain('Quadri');
});

test('asking again after a lost reply is logged once', async () => {
  const { officer } = await openReportBy(await givenVolunteer());
  const lost = link.loseReply(/\/reporter$/);
  await tap('Show reporter');
  await lost;
  await see(/signal|connection/i);

  await tap('Show reporter');
  await see('Amina Bello');

  expect(await logSeenBy(officer)).toHaveLength(1);
});

test("the log leads from another officer's asking to the report", async () => {
  await ok(showReporter(await givenOfficer({ fullName: 'Femi Ojo' }), await givenIncident()));
  await openAppAs(await givenOfficer());

  await openMenu("Officers' log");
  await tap(/Femi Ojo/);

  await see('Cash is being handed out beside the queue.');
});

test('an officer sees who the other officers are', async () => {
  await givenOfficer({ fullName: 'Femi Ojo' });
  await openAppAs(await givenOfficer());

  await openMenu('All officers');

  await see('Femi Ojo');
  await see(/^Appointed /);
});

test('an officer gives back a reset account, which then leaves the list', async () => {
  await resetByAdmin(await givenVolunteer({ phone: '+2348031112222' }));
  await openAppAs(await givenOfficer());
  await openMenu('Reset accounts');
  await see('+234 803 111 2222');

  await tap('Give back');
  await tap('Yes, give back');

  await see('No account is waiting');
});

test("My reports explains an admin's reset, and fills again once an officer gives back", async () => {
  const by = await givenVolunteer();
  await givenIncident({ by });
  await openAppAs(await resetByAdmin(by));
  await openMenu('My reports');
  await see(/is hidden here until an officer/);

  await ok(giveBack());

  await see(/Cash is being handed out/);
  await seeNoMore(/is hidden here until an officer/);
});
