import { anApplication, givenApplication, givenApprovedGroup } from '@townbell/tests/groups';
import { givenAdmin, givenVolunteer, IN_OTHER_LGA, PASSWORD, STATE } from '@townbell/tests/users';
import { ok, world } from '@townbell/tests/world';
import { beforeEach, describe, expect, test } from 'vitest';

const NEW_NAME = 'Harbour Dressmakers';

let leader, group, members, admin, neighbour;

beforeEach(async () => {
  ({ leader, group, members } = await givenApprovedGroup());
  [admin, neighbour] = [await givenAdmin(), await givenVolunteer()];
});

const detailsWith = (change = {}) => anApplication({ unitId: group.unitId, ...change });
const edit = (change) => leader.put(`/groups/${group.id}/details`, detailsWith(change));
const open = (user = neighbour) => user.get(`/listed-groups/${group.id}`);
const inReview = async () => (await ok(admin.get('/group-applications'))).items;
const noticeKinds = async () => (await ok(leader.get('/me/notices'))).items.map(({ kind }) => kind);

describe('a member who opens a group', () => {
  test('gets nothing of a leader who has not agreed to calls, or of the member list', async () => {
    await ok(leader.post(members, { fullName: 'Yetunde Listed', phone: '08077654321' }));

    expect(JSON.stringify(await ok(open()))).not.toMatch(/Funmi|Yetunde|\+234|leaderId/);
  });

  test('gets the short name and phone of a leader who has agreed', async () => {
    await ok(edit({ sharesPhone: true }));

    expect((await ok(open())).leader).toEqual({ name: 'Funmi O.', phone: '+2348055550101' });
  });

  test('gets no phone once the leader has unticked it', async () => {
    await ok(edit({ sharesPhone: true }));

    await ok(edit({ sharesPhone: false }));

    expect((await ok(open())).leader).toBeNull();
  });

  test('gets no phone once the leader has deleted their account', async () => {
    await ok(edit({ sharesPhone: true }));

    await ok(leader.delete('/me', { password: PASSWORD }));

    expect((await ok(open())).leader).toBeNull();
  });

  test('does not find it from another LGA', async () => {
    expect((await open(await givenVolunteer({ home: IN_OTHER_LGA }))).status).toBe(404);
  });

  test('does not find one that is still in review', async () => {
    ({ group } = await givenApplication({ sharesPhone: true }));

    expect((await open()).status).toBe(404);
  });
});

test('a new description is listed at once', async () => {
  await ok(edit({ description: 'We meet on Saturdays.' }));

  expect((await ok(open())).description).toBe('We meet on Saturdays.');
});

test('a new description needs no review', async () => {
  await ok(edit({ description: 'We meet on Saturdays.' }));

  expect(await inReview()).toEqual([]);
});

describe('a new name and area', () => {
  let proposal;

  beforeEach(async () => {
    proposal = { name: NEW_NAME, unitId: (await leader.unit(STATE)).id };
    await ok(edit(proposal));
  });

  const review = (status, by = admin) =>
    by.post(`/groups/${group.id}/proposal/review`, { status, reason: 'Noted.', ...proposal });

  test('leave the group listed as it was approved', async () => {
    expect(await ok(open())).toMatchObject({ name: group.name, unitId: group.unitId });
  });

  test("wait in the admins' queue", async () => {
    expect(await inReview()).toMatchObject([{ id: group.id, proposal: { name: NEW_NAME } }]);
  });

  test('are listed once approved', async () => {
    await ok(review('approved'));

    expect(await ok(open())).toMatchObject(proposal);
  });

  test('are dropped when rejected, and the group stays approved', async () => {
    expect(await ok(review('rejected'))).toMatchObject({
      status: 'approved',
      name: group.name,
      proposal: null,
      reviewNote: 'Noted.',
    });
  });

  test.each([
    ['approved', 'group.changeApproved'],
    ['rejected', 'group.changeRejected'],
  ])('that are %s give the leader a notice', async (status, kind) => {
    await ok(review(status));

    expect(await noticeKinds()).toContain(kind);
  });

  test('are not approved if the leader has changed them since the admin read them', async () => {
    await ok(edit({ ...proposal, name: 'Something else' }));

    expect((await review('approved')).body.error.code).toBe('resubmitted');
  });

  test('cannot be approved by their own leader', async () => {
    await world().setRole(leader.id, 'admin');

    expect((await review('approved', leader)).status).toBe(403);
  });

  test('leave the queue when the leader changes them back', async () => {
    await ok(edit({}));

    expect(await inReview()).toEqual([]);
  });

  test('leave the queue when the leader deletes their account', async () => {
    await ok(leader.delete('/me', { password: PASSWORD }));

    expect(await inReview()).toEqual([]);
  });
});

describe('withdrawing a group', () => {
  const withdraw = () =>
    ok(admin.post(`/groups/${group.id}/withdraw`, { reason: 'It campaigns.' }));

  test('takes it off the list', async () => {
    await withdraw();

    expect((await ok(neighbour.get('/groups'))).items).toEqual([]);
  });

  test('tells its leader', async () => {
    await withdraw();

    expect(await noticeKinds()).toContain('group.withdrawn');
  });

  test('gives it a status that every release of the app knows', async () => {
    expect(await withdraw()).toMatchObject({ status: 'rejected', isWithdrawn: true });
  });

  test('stops its leader editing it', async () => {
    await withdraw();

    expect((await edit({})).body.error.code).toBe('withdrawn');
  });

  test('makes the leader of no other group a volunteer again', async () => {
    await withdraw();

    expect((await ok(leader.get('/me'))).role).toBe('volunteer');
  });

  test('leaves the leader of another group their role', async () => {
    await givenApprovedGroup({ by: leader });

    await withdraw();

    expect((await ok(leader.get('/me'))).role).toBe('groupLeader');
  });

  test('works when its leader has deleted their account', async () => {
    await ok(leader.delete('/me', { password: PASSWORD }));

    expect((await withdraw()).isWithdrawn).toBe(true);
  });

  test('keeps its member list for when it is approved again', async () => {
    await ok(leader.post(members, { fullName: 'Yetunde Listed', phone: '08077654321' }));
    await withdraw();

    await ok(leader.put(`/groups/${group.id}`, detailsWith()));
    await ok(admin.post(`/groups/${group.id}/review`, { status: 'approved' }));

    expect((await ok(leader.get(members))).items).toMatchObject([{ fullName: 'Yetunde Listed' }]);
  });
});

test("a new name that waits for review is counted on an admin's Home", async () => {
  await ok(edit({ name: 'Ikeja Traders United' }));

  expect((await ok(admin.get('/home/reviews'))).items).toEqual([{ kind: 'groups', count: 1 }]);
});
