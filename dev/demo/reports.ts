import { randomUUID } from 'node:crypto';
import type { User } from '@townbell/contract/accounts';
import type { Page } from '@townbell/contract/common';
import type { Contest } from '@townbell/contract/contests';
import { totalVotes } from '@townbell/contract/figures';
import type { Incident, NewElectionIncident } from '@townbell/contract/incidents';
import type { Result } from '@townbell/contract/results';
import type { Unit } from '@townbell/contract/units';
import { ok, type SignedInCaller } from '../server/caller.ts';
import { nth, type Cast } from './cast.ts';
import { PARTIES } from './election/contests.ts';
import { attachScenes, resultSheet } from './pictures.ts';
import { DEMO_WARD } from './sample-register.ts';

const INCIDENTS: Pick<NewElectionIncident, 'type' | 'severity' | 'description'>[] = [
  {
    type: 'materialsLate',
    severity: 'low',
    description: 'Officials came two hours late. About 200 people were waiting.',
  },
  {
    type: 'voteBuying',
    severity: 'medium',
    description: 'Two men are handing out cash behind the school wall.',
  },
  {
    type: 'intimidation',
    severity: 'high',
    description: 'A group is turning voters away at the gate.',
  },
];

async function file(
  reporter: SignedInCaller,
  words: object,
  photoCount: number,
): Promise<Incident> {
  const { homeUnitId } = await ok(reporter.get<User>('/me'));
  const incident = await ok(
    reporter.post<Incident>('/incidents', {
      clientId: randomUUID(),
      unitId: homeUnitId,
      photoCount,
      ...words,
    }),
  );
  await attachScenes(reporter, 'incident', incident.id, photoCount);
  return incident;
}

export const playIncident = (reporter: SignedInCaller, round: number): Promise<Incident> =>
  file(reporter, { kind: 'election', ...nth(INCIDENTS, round) }, round % 3);

export const playReview = (
  { officer }: Cast,
  kind: 'incidents' | 'results',
  id: string,
): Promise<unknown> => ok(officer.post(`/${kind}/${id}/review`, { status: 'verified' }));

async function playResult(
  reporter: SignedInCaller,
  contest: Contest,
  unit: Unit,
  seed: number,
): Promise<Result> {
  const votes = Object.fromEntries(
    PARTIES.map((party, index) => [
      party,
      Math.round((120 + ((seed * (31 + index * 46)) % 90)) / (index + 1)),
    ]),
  );
  const figures = { registered: 750, accredited: totalVotes(votes) + 6, rejected: 6, votes };
  const result = await ok(
    reporter.post<Result>('/results', {
      clientId: randomUUID(),
      contestId: contest.id,
      puId: unit.id,
      ...figures,
    }),
  );
  await ok(reporter.upload('result', result.id, await resultSheet(unit.code, figures)));
  return result;
}

export async function presidentialContest(reader: SignedInCaller): Promise<Contest> {
  return nth((await ok(reader.get<Page<Contest>>('/contests?office=President'))).items, 0);
}

export async function seedReports(cast: Cast): Promise<void> {
  const { admin, volunteer, neighbours } = cast;
  const contest = await presidentialContest(admin);
  const units = (
    await ok(admin.get<Page<Unit>>(`/units?parentId=${(await admin.unit(DEMO_WARD)).id}`))
  ).items;

  for (let index = 0; index < 6; index += 1) {
    await playReview(
      cast,
      'results',
      (await playResult(nth(neighbours, index), contest, nth(units, index), index)).id,
    );
  }
  await playResult(volunteer, contest, nth(units, 1), 7);
  await playResult(nth(neighbours, 6), contest, nth(units, 6), 6);

  await playReview(cast, 'incidents', (await playIncident(volunteer, 0)).id);
  await file(
    volunteer,
    {
      kind: 'civic',
      category: 'Flooding',
      description: 'The drain is blocked and the road floods.',
      addressText: 'Opposite the market gate',
    },
    2,
  );
  for (const round of [1, 2]) await playIncident(nth(neighbours, round), round);
}
