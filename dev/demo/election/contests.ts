import { lagosDay } from '@townbell/contract/time';
import { NATION } from '@townbell/contract/units';
import { loginOf, type Movement } from '../history/movement.ts';
import { insertInOrder } from '../history/rows.ts';
import { DEMO_LGA, DEMO_STATE } from '../sample-register.ts';

/** Made up, so that the demo says nothing about any real party. */
export const PARTIES = ['ALPHA', 'BETA', 'GAMMA', 'SIGMA'];

export const ANNOUNCED_DAYS_AGO = 13.6;

const CONTESTS = [
  { name: 'President: Practice', office: 'President', area: NATION.code, inDays: 0 },
  { name: 'Senate: Lagos practice seat', office: 'Senate', area: DEMO_STATE, inDays: 0 },
  {
    name: 'Reps: Ikeja practice seat',
    office: 'House of Representatives',
    area: DEMO_LGA,
    inDays: 0,
  },
  { name: 'Governor: Lagos practice', office: 'Governor', area: DEMO_STATE, inDays: 21 },
];

export interface PracticeContest {
  id: string;
  /** The code of the place that votes in it. */
  area: string;
}

/** A general election today and a governorship in three weeks. Gives today's contests. */
export async function addContests(movement: Movement): Promise<PracticeContest[]> {
  const { services, calendar, placeAt, journal } = movement;
  const planned = CONTESTS.map((contest) => ({ ...contest, daysAgo: ANNOUNCED_DAYS_AGO }));
  const contests = await insertInOrder(services.db, 'contests', planned, (contest) => ({
    name: contest.name,
    office: contest.office,
    poll_date: lagosDay(calendar.hourOn(-contest.inDays, 12)),
    unit_ids: [placeAt(contest.area).id],
    unit_codes: [contest.area],
    parties: PARTIES,
  }));

  const actorId = loginOf(movement, 'admin').id;
  for (const { id, daysAgo } of contests)
    journal.audit.push({ actorId, action: 'contest.create', subjectId: id, daysAgo });
  return contests.filter(({ inDays }) => inDays === 0);
}
