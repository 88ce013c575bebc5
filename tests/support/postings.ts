import { clockOn } from '@townbell/contract/postings';
import { lagosDay } from '@townbell/contract/time';
import { givenContest } from './reports.ts';
import { TESTS_START_AT } from './today.ts';
import { givenOfficer, givenVolunteer, HOME } from './users.ts';
import { ok } from './world.ts';

export const POLL_DATE = lagosDay(TESTS_START_AT);

/** That Lagos time on polling day. */
export const atClock = (clock) => clockOn(POLL_DATE, clock).toISOString();

/** A nationwide contest today. */
export const givenPollingDay = (details = {}) =>
  givenContest({ name: 'President', pollDate: POLL_DATE, areas: [''], ...details });

export const ARRIVED = { arrived: { at: atClock('07:30') } };
export const COUNTED = { counted: { resultPosted: true } };
export const NOT_HELD = { notHeld: { reason: 'noOfficials' } };

export const openedAt = (clock, details = {}) => ({
  opened: { at: atClock(clock), materialsComplete: true, bvasWorking: true, ...details },
});

const aboutUnit = async (user, { at = HOME, ...details }) => ({
  pollDate: POLL_DATE,
  unitId: (await user.unit(at)).id,
  ...details,
});

export const post = async (user, details = {}) =>
  user.put('/me/posting', await aboutUnit(user, details));

export const withdraw = (user, details = {}) =>
  ok(user.post('/me/posting/withdraw', { pollDate: POLL_DATE, ...details }));

export const answer = async (user, answers, details = {}, headers = undefined) =>
  user.post('/me/posting/answers', { answers, ...(await aboutUnit(user, details)) }, headers);

export async function givenObserver({ at = HOME, answers } = {}) {
  const observer = await givenVolunteer();
  await ok(post(observer, { at }));
  if (answers) await ok(answer(observer, answers, { at }));
  return observer;
}

export const postingsOf = async (user) => (await ok(user.get('/me/postings'))).items;

const inArea = async (user, code) => (code ? `unitId=${(await user.unit(code)).id}` : '');

export const askCoverage = async (user, code = undefined) =>
  user.get(`/coverage?pollDate=${POLL_DATE}&${await inArea(user, code)}`);

export async function overviewOf(code = undefined) {
  const officer = await givenOfficer({ home: null });
  return ok(officer.get(`/polling-days/${POLL_DATE}/overview?${await inArea(officer, code)}`));
}

export async function askBriefing(code = undefined) {
  const officer = await givenOfficer();
  return officer.get(`/polling-days/${POLL_DATE}/briefing?${await inArea(officer, code)}`);
}

export async function codesListed(list) {
  const officer = await givenOfficer();
  const { items } = await ok(officer.get(`/polling-days/${POLL_DATE}/units?list=${list}`));
  return items.map(({ code }) => code);
}

const homeUnitPath = async (user) =>
  `/polling-days/${POLL_DATE}/units/${(await user.unit(HOME)).id}`;

export const homeUnitAs = async (officer) => ok(officer.get(await homeUnitPath(officer)));

export const reviewNotHeld = async (officer, review = { status: 'verified' }) =>
  officer.post(`${await homeUnitPath(officer)}/review`, review);
