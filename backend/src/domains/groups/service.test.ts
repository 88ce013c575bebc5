import { aPdf } from '@townbell/tests/files';
import { anApplication, givenApplication, givenApprovedGroup } from '@townbell/tests/groups';
import {
  givenAdmin,
  givenMember,
  givenVolunteer,
  IN_OTHER_LGA,
  IN_OTHER_WARD,
} from '@townbell/tests/members';
import { ok } from '@townbell/tests/world';
import { expect, test } from 'vitest';

const REJECT = { status: 'rejected', reason: 'Add your certificate.' };

test.each([
  ['volunteer', 'groupLeader'],
  ['officer', 'officer'],
])('approval leaves an applicant whose role was %s as %s', async (before, after) => {
  const { leader } = await givenApprovedGroup({ by: await givenMember(before) });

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
