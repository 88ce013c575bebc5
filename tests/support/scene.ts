import { givenArticle, givenModule } from './content.ts';
import { givenEvent, rsvp } from './events.ts';
import { aPhoto } from './files.ts';
import { givenApprovedGroup } from './groups.ts';
import { givenAdminReset } from './officers.ts';
import { answer, givenPollingDay, NOT_HELD } from './postings.ts';
import { givenCivicReport, givenContest, givenIncident, givenResult } from './reports.ts';
import { givenCompletion, givenTask } from './tasks.ts';
import { givenVolunteer, HOME, WARD } from './users.ts';
import { ok } from './world.ts';

/** One user, the owner, with a record of every kind. */
export async function givenScene(ownerDetails = {}) {
  const owner = await givenVolunteer(ownerDetails);
  const task = await givenTask();
  const completion = await givenCompletion(owner, task, { photoCount: 1 });
  const { event, code } = await givenEvent();
  const contest = await givenContest();
  const incident = await givenIncident({
    by: owner,
    photoCount: 2,
    addressText: '9 Quiet Close',
    lat: 6.6,
    lng: 3.3,
  });
  const { group } = await givenApprovedGroup({
    by: owner,
    documentCount: 1,
    leaderName: owner.user.fullName,
    leaderPhone: owner.user.phone,
  });
  await givenPollingDay();
  const fileOn = async (kind, { id }) => (await ok(owner.upload(kind, id, await aPhoto()))).url;

  return {
    owner,
    task,
    completion,
    event,
    code,
    contest,
    incident,
    group,
    laterContest: await givenContest({ pollDate: '2090-02-06' }),
    ward: await owner.unit(WARD),
    home: await owner.unit(HOME),
    rsvp: await ok(rsvp(owner, event)),
    posting: await ok(answer(owner, NOT_HELD)),
    civic: await givenCivicReport({ by: owner }),
    result: await givenResult(contest, { by: owner }),
    donation: await ok(owner.post('/donations', { amountKobo: 500_000, processor: 'paystack' })),
    listed: await ok(
      owner.post(`/groups/${group.id}/members`, {
        fullName: 'Yetunde Listed',
        phone: '+2348077654321',
      }),
    ),
    entry: (await ok(owner.get('/me/points'))).items[0],
    badge: (await ok(owner.get('/badges'))).items[0],
    adminReset: await givenAdminReset(),
    module: await givenModule(),
    article: await givenArticle(),
    taskPhoto: await fileOn('assignment', completion),
    incidentPhoto: await fileOn('incident', incident),
    document: await fileOn('group', group),
  };
}
