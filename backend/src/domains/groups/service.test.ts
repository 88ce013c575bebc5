import { aPdf } from '@townbell/tests/files';
import { anApplication, givenApplication, givenApprovedGroup } from '@townbell/tests/groups';
import {
  givenAdmin,
  givenUser,
  givenVolunteer,
  IN_OTHER_LGA,
  IN_OTHER_WARD,
} from '@townbell/tests/users';
import { ok } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const REJECT = { status: 'rejected', reason: 'Add your certificate.' };

test.each([
  ['volunteer', 'groupLeader'],
  ['officer', 'officer'],
])('approval leaves an applicant whose role was %s as %s', async (before, after) => {
  const { leader } = await givenApprovedGroup({ by: await givenUser(before) });

  expect((await leader.get('/me')).body.role).toBe(after);
});

test('an admin cannot approve their own group', async () => {
  const { leader, group } = await givenApplication({ by: await givenAdmin() });

  expect((await leader.post(`/groups/${group.id}/review`, { status: 'approved' })).status).toBe(
    403,
  );
});

test('a rejected application can be sent again, and keeps its document', async () => {
  const { leader, group } = await givenApplication({ documentCount: 1 });
  const { url } = await ok(leader.upload('group', group.id, aPdf()));
  await (await givenAdmin()).post(`/groups/${group.id}/review`, REJECT);

  const reply = await leader.put(
    `/groups/${group.id}`,
    anApplication({ unitId: group.unitId, memberCount: 55 }),
  );

  expect(reply.body).toMatchObject({ status: 'submitted', memberCount: 55, pdfUrls: [url] });
});

test('an approved group cannot be rewritten by its leader', async () => {
  const { leader, group } = await givenApprovedGroup();

  expect(
    (await leader.put(`/groups/${group.id}`, anApplication({ unitId: group.unitId }))).status,
  ).toBe(409);
});

test("members of the LGA browse approved groups, without the leader's details", async () => {
  await givenApprovedGroup();
  await givenApplication({ name: 'Still waiting' });

  const { items } = await ok((await givenVolunteer({ home: IN_OTHER_WARD })).get('/groups'));

  expect(items.map(({ name }) => name)).toEqual(['Harbour Tailors']);
  expect(JSON.stringify(items)).not.toMatch(/leader|Funmi|\+234/);
});

test('members of another LGA do not see the group', async () => {
  await givenApprovedGroup();

  expect((await (await givenVolunteer({ home: IN_OTHER_LGA })).get('/groups')).body.items).toEqual(
    [],
  );
});

test('a late copy of a rejection does not reject the resubmission', async () => {
  const [{ leader, group }, admin] = [await givenApplication(), await givenAdmin()];
  const reject = () =>
    admin.post(`/groups/${group.id}/review`, { ...REJECT, submission: group.clientId });
  await reject();
  await leader.put(`/groups/${group.id}`, anApplication({ unitId: group.unitId }));

  expect((await reject()).body.error.code).toBe('resubmitted');
});

async function givenRejectedWithDocuments() {
  const { leader, group } = await givenApplication({ documentCount: 2 });
  const upload = () => ok(leader.upload('group', group.id, aPdf()));
  const reject = async () => ok((await givenAdmin()).post(`/groups/${group.id}/review`, REJECT));
  const urls = [(await upload()).url, (await upload()).url];
  await reject();
  const resubmit = (details) =>
    leader.put(`/groups/${group.id}`, anApplication({ unitId: group.unitId, ...details }));
  return { leader, group, urls, upload, reject, resubmit };
}

test('replacing one of two documents keeps the other', async () => {
  const { leader, group, urls, upload, resubmit } = await givenRejectedWithDocuments();

  await ok(resubmit({ keptUrls: [urls[1]], documentCount: 1 }));
  const { url } = await upload();

  expect((await ok(leader.get(`/groups/${group.id}`))).documentUrls).toEqual([urls[1], url]);
});

test('a third document is refused', async () => {
  const { urls, resubmit } = await givenRejectedWithDocuments();

  expect((await resubmit({ keptUrls: urls, documentCount: 1 })).status).toBe(400);
});

test('a resubmission from an older copy is refused', async () => {
  const { group, reject, resubmit } = await givenRejectedWithDocuments();
  await ok(resubmit({ version: group.version }));
  await reject();

  expect((await resubmit({ version: group.version })).body.error.code).toBe('staleVersion');
});

test('a late copy of the first application, after a resubmission, makes no second group', async () => {
  const { leader, group, resubmit } = await givenRejectedWithDocuments();
  await ok(resubmit());

  const late = await givenApplication({ by: leader, clientId: group.clientId });

  expect(late.group.id).toBe(group.id);
});
