import { NATION } from '@townbell/contract/units';
import { aPhoto } from './files.ts';
import { givenAdmin, givenOfficer, givenVolunteer, HOME, STATE } from './users.ts';
import { newClientId, ok } from './world.ts';

export const anIncident = (details = {}) => ({
  clientId: newClientId(),
  kind: 'election',
  type: 'voteBuying',
  severity: 'high',
  description: 'Cash is being handed out beside the queue.',
  ...details,
});

export const sendIncident = async (reporter, { at = HOME, ...details } = {}, headers = undefined) =>
  reporter.post(
    '/incidents',
    anIncident({ unitId: (await reporter.unit(at)).id, ...details }),
    headers,
  );

export const givenIncident = async ({ by, ...details } = {}) =>
  ok(sendIncident(by ?? (await givenVolunteer()), details));

export const givenCivicReport = (details = {}) =>
  givenIncident({
    kind: 'civic',
    category: 'Flooding',
    addressText: '4 Ferry Road',
    description: 'The road is under water.',
    ...details,
  });

export async function givenContest({ areas = [STATE], ...details } = {}) {
  const admin = await givenAdmin({ home: null });
  const unitIds = await Promise.all(
    areas.map(async (code) => (code ? (await admin.unit(code)).id : NATION.id)),
  );
  return ok(
    admin.post('/contests', {
      name: 'Governor',
      pollDate: '2027-02-06',
      parties: ['OAK', 'ELM', 'FIG'],
      unitIds,
      ...details,
    }),
  );
}

export const aResult = (details = {}) => ({
  clientId: newClientId(),
  registered: 750,
  accredited: 312,
  rejected: 6,
  votes: { OAK: 141, ELM: 118, FIG: 47 },
  ...details,
});

export const sendResult = async (reporter, contest, { at = HOME, ...details } = {}) =>
  reporter.post(
    '/results',
    aResult({ contestId: contest.id, puId: (await reporter.unit(at)).id, ...details }),
  );

/** A result whose sheet has arrived. */
export async function givenResult(contest, { by, ...details } = {}) {
  const reporter = by ?? (await givenVolunteer());
  const result = await ok(sendResult(reporter, contest, details));
  const { url } = await ok(reporter.upload('result', result.id, await aPhoto()));
  return { ...result, sheetPhotoUrl: url };
}

export const verify = (officer, result, reason = undefined) =>
  officer.post(`/results/${result.id}/review`, { status: 'verified', reason });

export const reject = (officer, { id, status }) =>
  officer.post(`/results/${id}/review`, { status: 'rejected', from: status, reason: 'Forged.' });

export const replace = (officer, verified, { id }) =>
  ok(
    officer.post(`/results/${id}/review`, {
      status: 'verified',
      reason: 'Misread digit.',
      replacesId: verified.id,
    }),
  );

/** An officer's correction of a result. */
export const correct = (officer, { id }, figures) =>
  ok(officer.post(`/results/${id}/correction`, aResult(figures)));

export const resultAs = (reader, { id }) => ok(reader.get(`/results/${id}`));

export const changeParties = async (contest, parties) =>
  ok((await givenAdmin()).put(`/contests/${contest.id}`, { ...contest, parties }));

/** A sheet with more accredited than registered, sent on as an incident with its photo. */
export async function givenIrregularSheet(contest, details = {}) {
  const by = await givenVolunteer();
  const figures = aResult({ accredited: 812 });
  const sheet = await givenIncident({
    by,
    contestId: contest.id,
    figures,
    photoCount: 1,
    ...details,
  });
  await ok(by.upload('incident', sheet.id, await aPhoto()));
  return sheet;
}

export const givenVerifiedResult = async (contest, details = {}) =>
  ok(verify(await givenOfficer(), await givenResult(contest, details)));

export async function tallyOf(officer, contest, code = undefined) {
  return ok(
    officer.get(
      `/contests/${contest.id}/tally${code ? `?unitId=${(await officer.unit(code)).id}` : ''}`,
    ),
  );
}
