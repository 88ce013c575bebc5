import type { Page } from '@townbell/contract/common';
import type { Contest } from '@townbell/contract/contests';
import type { Incident } from '@townbell/contract/incidents';
import type { Tally } from '@townbell/contract/tally';
import type { UnitRef } from '@townbell/contract/units';
import { ok, type SignedInCaller } from '../server/caller.ts';
import { nth, type Cast } from './cast.ts';
import { presidentialContest } from './reports.ts';
import { DEMO_LGA, DEMO_WARD } from './sample-register.ts';

/** The demo ward, its LGA, and Kano, Oyo and the FCT. */
const DECLARED_PLACES = [DEMO_WARD, DEMO_LGA, '19', '30', '37'];

/** The one figure that is less than the verified sheets already give. */
const SHORTFALL = { code: DEMO_WARD, party: 'BETA', votes: 180 };

async function declare(officer: SignedInCaller, contest: Contest, code: string): Promise<void> {
  const unitId = (await officer.unit(code)).id;
  const tally = await ok(officer.get<Tally>(`/contests/${contest.id}/tally?unitId=${unitId}`));
  const votes = Object.fromEntries(
    Object.entries(tally.votes).map(([party, ours]) => {
      const fallsShort = code === SHORTFALL.code && party === SHORTFALL.party;
      const inEveryUnit = Math.round((ours * tally.units.total) / tally.units.verified);
      return [party, fallsShort ? ours - SHORTFALL.votes : inEveryUnit];
    }),
  );
  const entry = { unitId, votes, source: 'Practice collation form' };
  await ok(officer.put(`/contests/${contest.id}/declared`, entry));
}

/** Confirms the first few units that say no election was held, and leaves the rest waiting. */
async function confirmNotHeld(officer: SignedInCaller, { pollDate }: Contest): Promise<void> {
  const units = `/polling-days/${pollDate}/units`;
  const { items } = await ok(officer.get<Page<UnitRef>>(`${units}?list=notHeldWaiting`));
  for (const { id } of items.filter(({ code }) => !code.startsWith(DEMO_WARD)).slice(0, 4))
    await ok(officer.post(`${units}/${id}/review`, { status: 'verified' }));
}

async function passToPolice(officer: SignedInCaller): Promise<void> {
  const incidents = await ok(officer.get<Page<Incident>>('/incidents?type=intimidation'));
  const { id } = nth(incidents.items, 0);
  await ok(officer.post(`/reports/${id}/reporter`, {}));
  const note = { passedTo: 'police', text: 'The division says that a patrol is on its way.' };
  await ok(officer.post(`/incidents/${id}/notes`, note));
}

/** What the officer has done about the day's reports. */
export async function seedFollowUp({ officer }: Cast): Promise<void> {
  const contest = await presidentialContest(officer);
  for (const code of DECLARED_PLACES) await declare(officer, contest, code);
  await confirmNotHeld(officer, contest);
  await passToPolice(officer);
}
