import { NATION } from '@townbell/contract/places';
import { aPhoto } from './files.ts';
import { givenAdmin, givenOfficer, givenVolunteer, HOME, STATE } from './members.ts';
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

export const givenVerifiedResult = async (contest, details = {}) =>
  ok(verify(await givenOfficer(), await givenResult(contest, details)));

export async function tallyOf(officer, contest, code = undefined) {
  return ok(
    officer.get(
      `/contests/${contest.id}/tally${code ? `?unitId=${(await officer.unit(code)).id}` : ''}`,
    ),
  );
}
