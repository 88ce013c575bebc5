import { DAY, HOUR } from '@townbell/contract/time';
import { givenDonation } from '@townbell/tests/donations';
import { givenCrowd, givenEvent, rsvp } from '@townbell/tests/events';
import { givenApplication, givenApprovedGroup } from '@townbell/tests/groups';
import { inboxOf, latestNoticeOf, markRead, toldTo } from '@townbell/tests/notices';
import { givenContest, givenIncident, givenVerifiedResult } from '@townbell/tests/reports';
import { listenAs } from '@townbell/tests/sockets';
import { earnPoints, givenCompletion, givenTask } from '@townbell/tests/tasks';
import {
  givenAdmin,
  givenCoordinator,
  givenOfficer,
  givenVolunteer,
  WARD,
} from '@townbell/tests/users';
import { fromNow, ok, passTime, world } from '@townbell/tests/world';
import { describe, expect, test } from 'vitest';
import { notifyOfTasksNearlyDue } from './jobs.ts';

async function givenHeldTask() {
  const [by, holder] = [await givenCoordinator(), await givenVolunteer()];
  const task = await givenTask({ by });
  await ok(holder.post(`/tasks/${task.id}/accept`));
  const edit = (changes) =>
    ok(by.put(`/tasks/${task.id}`, { ...task, version: undefined, ...changes }));
  return { by, holder, task, edit };
}

async function givenGoer() {
  const [given, goer] = [await givenEvent({ startsIn: DAY }), await givenVolunteer()];
  await ok(rsvp(goer, given.event));
  return { ...given, goer };
}

const setRole = async (user, change) =>
  ok((await givenAdmin()).put(`/users/${user.id}/role`, change));

describe('tasks', () => {
  test('approved work says what it earned', async () => {
    const volunteer = await givenVolunteer();

    await earnPoints(volunteer, 80);

    expect(await latestNoticeOf(volunteer)).toMatchObject({
      kind: 'work.approved',
      subject: { points: 80 },
    });
  });

  test('rejected work names its task and gives the reason', async () => {
    const { by, holder, task } = await givenHeldTask();
    const { id } = await givenCompletion(holder, task);

    await ok(by.post(`/assignments/${id}/review`, { status: 'rejected', reason: 'No photo.' }));

    expect(await latestNoticeOf(holder)).toMatchObject({
      kind: 'work.rejected',
      subject: { id: task.id, name: task.title, note: 'No photo.' },
    });
  });

  test('a second edit takes the place of the first notice, and is unread again', async () => {
    const { holder, edit } = await givenHeldTask();
    await edit({ title: 'Sweep the market' });
    await markRead(holder, { ids: [(await latestNoticeOf(holder)).id] });

    await edit({ title: 'Sweep the square' });

    expect((await inboxOf(holder)).items).toMatchObject([{ kind: 'task.edited', readAt: null }]);
  });

  test('more slots are no news to a holder', async () => {
    const { holder, edit } = await givenHeldTask();

    await edit({ slots: 20 });

    expect(await toldTo(holder)).toEqual([]);
  });

  test('closing a task tells those at work on it', async () => {
    const { by, holder, task } = await givenHeldTask();

    await ok(by.post(`/tasks/${task.id}/close`));

    expect(await toldTo(holder)).toEqual(['task.closed']);
  });

  test('a task with two days to go is not nearly due', async () => {
    const { holder } = await givenHeldTask();

    await notifyOfTasksNearlyDue(world().services);

    expect(await toldTo(holder)).toEqual([]);
  });

  test('a holder is told once that a task is nearly due', async () => {
    const { holder } = await givenHeldTask();
    passTime(DAY + HOUR);
    await notifyOfTasksNearlyDue(world().services);
    const { id } = await latestNoticeOf(holder);

    passTime(HOUR);
    await notifyOfTasksNearlyDue(world().services);

    expect((await inboxOf(holder)).items).toMatchObject([{ id, kind: 'task.due' }]);
  });

  test('a task that was given more time is nearly due again', async () => {
    const { holder, edit } = await givenHeldTask();
    passTime(DAY + HOUR);
    await notifyOfTasksNearlyDue(world().services);
    await edit({ deadline: fromNow(3 * DAY) });

    passTime(2 * DAY + HOUR);
    await notifyOfTasksNearlyDue(world().services);

    expect(await toldTo(holder)).toEqual(['task.due', 'task.edited']);
  });
});

describe('events', () => {
  test('a new venue tells those who are going', async () => {
    const { event, coordinator, goer } = await givenGoer();

    await ok(coordinator.put(`/events/${event.id}`, { ...event, venue: 'Stadium' }));

    expect(await latestNoticeOf(goer)).toMatchObject({
      kind: 'event.moved',
      subject: { note: 'Stadium' },
    });
  });

  test('a new title is not a move', async () => {
    const { event, coordinator, goer } = await givenGoer();

    await ok(coordinator.put(`/events/${event.id}`, { ...event, title: 'Town hall' }));

    expect(await toldTo(goer)).toEqual([]);
  });

  test('someone who is no longer going is not told of a cancellation', async () => {
    const { event, coordinator, goer } = await givenGoer();
    await ok(rsvp(goer, event, 'cancelled'));

    await ok(coordinator.post(`/events/${event.id}/cancel`));

    expect(await toldTo(goer)).toEqual([]);
  });

  test('a cancellation reaches one of a crowd live, with time to spread the fetching', async () => {
    const { event, coordinator, goer } = await givenGoer();
    await givenCrowd(event, 999);
    const socket = await listenAs(goer);

    await ok(coordinator.post(`/events/${event.id}/cancel`));

    const heard = await socket.hears('changed', ({ topics }) => topics.includes('notices'));
    expect(heard.spreadMs).toBe(5000);
  });
});

describe('reports, groups and donations', () => {
  test('a review of an incident tells its reporter, with none of its words', async () => {
    const by = await givenVolunteer();
    const { id } = await givenIncident({ by });

    await ok((await givenOfficer()).post(`/incidents/${id}/review`, { status: 'verified' }));

    expect((await latestNoticeOf(by)).subject).toEqual({ id });
  });

  test('a review of a result tells its reporter', async () => {
    const by = await givenVolunteer();

    await givenVerifiedResult(await givenContest(), { by });

    expect(await toldTo(by)).toEqual(['result.reviewed']);
  });

  test('approving a group tells its leader of that and of their new role', async () => {
    const { leader } = await givenApprovedGroup();

    expect(await toldTo(leader)).toEqual(['role.groupLeader', 'group.approved']);
  });

  test('rejecting a group gives its leader the reason', async () => {
    const { leader, group } = await givenApplication();

    await ok(
      (await givenAdmin()).post(`/groups/${group.id}/review`, {
        status: 'rejected',
        reason: 'Say more.',
      }),
    );

    expect(await latestNoticeOf(leader)).toMatchObject({
      kind: 'group.rejected',
      subject: { note: 'Say more.' },
    });
  });

  test('a donation that is paid tells its giver', async () => {
    const { user, reference, choose, poll } = await givenDonation('paystack');

    await choose('pay');
    await poll();

    expect(await latestNoticeOf(user)).toMatchObject({
      kind: 'donation.success',
      subject: { id: reference, amountKobo: 500_000 },
    });
  });
});

describe('points and roles', () => {
  test('a friend’s first task tells whoever referred them', async () => {
    const referrer = await givenVolunteer();

    await earnPoints(await givenVolunteer({ referralCode: referrer.user.referralCode }), 10);

    expect(await toldTo(referrer)).toEqual(['points.referral']);
  });

  test('a badge is told once', async () => {
    const volunteer = await givenVolunteer();

    await earnPoints(volunteer, 10);
    await earnPoints(volunteer, 10);

    expect(await toldTo(volunteer)).toEqual(['work.approved', 'work.approved', 'badge.earned']);
  });

  test('a reversal says how many points were taken back', async () => {
    const volunteer = await givenVolunteer();
    const [entry] = (await ok(volunteer.get('/me/points'))).items;

    await ok((await givenAdmin()).post(`/points/${entry.id}/reversal`));

    expect(await latestNoticeOf(volunteer)).toMatchObject({
      kind: 'points.reversed',
      subject: { points: entry.amount },
    });
  });

  test('a new coordinator is told their area', async () => {
    const user = await givenVolunteer();
    const ward = await user.unit(WARD);

    await setRole(user, { role: 'coordinator', scopeUnitId: ward.id });

    expect(await latestNoticeOf(user)).toMatchObject({
      kind: 'role.coordinator',
      subject: { name: ward.name },
    });
  });

  test('being given the role that one has is no news', async () => {
    const user = await givenVolunteer();

    await setRole(user, { role: 'volunteer' });

    expect(await toldTo(user)).toEqual([]);
  });

  test('officers are told of a new officer', async () => {
    const officer = await givenOfficer();

    await setRole(await givenVolunteer(), { role: 'officer' });

    expect(await toldTo(officer)).toEqual(['officer.appointed']);
  });
});
