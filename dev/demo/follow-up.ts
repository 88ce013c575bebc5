import type { Page } from '@townbell/contract/common';
import type { Contest } from '@townbell/contract/contests';
import type { Incident } from '@townbell/contract/incidents';
import { CODE_LENGTH } from '@townbell/contract/units';
import { ok } from '../server/caller.ts';
import { nth, type Cast } from './cast.ts';
import { DEMO_WARD } from './sample-register.ts';

/** The ward gives BETA less than the demo's verified sheets do, and the LGA does so for GAMMA. */
const DECLARED = {
  [DEMO_WARD]: { ALPHA: 2140, BETA: 96, GAMMA: 610 },
  [DEMO_WARD.slice(0, CODE_LENGTH.lga)]: { ALPHA: 18_420, BETA: 9105, GAMMA: 240, SIGMA: 3310 },
};

/** What the officer has done about the demo's reports: declared results, and a note. */
export async function seedFollowUp({ officer }: Cast): Promise<void> {
  const contests = await ok(officer.get<Page<Contest>>('/contests?office=President'));
  for (const [code, votes] of Object.entries(DECLARED)) {
    const entry = {
      unitId: (await officer.unit(code)).id,
      votes,
      source: 'Practice collation form',
    };
    await ok(officer.put(`/contests/${nth(contests.items, 0).id}/declared`, entry));
  }

  const incidents = await ok(officer.get<Page<Incident>>('/incidents?type=intimidation'));
  const note = { passedTo: 'police', text: 'The division says that a patrol is on its way.' };
  await ok(officer.post(`/incidents/${nth(incidents.items, 0).id}/notes`, note));
}
