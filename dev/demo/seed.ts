import type { Services } from '@townbell/backend/core/services';
import type { Server } from '@townbell/backend/server';
import { signInCast } from './cast.ts';
import { seedDonations } from './donations.ts';
import { addContests } from './election/contests.ts';
import { seedElection } from './election/seed.ts';
import { seedEvents } from './events.ts';
import { seedFollowUp } from './follow-up.ts';
import { seedGroups } from './groups.ts';
import { addCivicReports } from './history/civic-reports.ts';
import { Dice } from './history/dice.ts';
import { foundMovement } from './history/movement.ts';
import { seedHistory } from './history/seed.ts';
import { seedNotices } from './notices.ts';
import { seedAdminReset } from './officers.ts';
import { seedPostings } from './postings.ts';
import { seedReports } from './reports.ts';
import { seedTasks } from './tasks.ts';

/** With either register, this one leaves the volunteer less than 50 points behind a neighbour. */
const HISTORY_SEED = 19_601_024;
const ELECTION_SEED = 19_990_528;

/** Thousands of members and what they have done. Over HTTP it would take minutes, and be dated now. */
async function seedInBulk(services: Services): Promise<void> {
  const dice = new Dice(HISTORY_SEED);
  const movement = await foundMovement(services, dice);
  await addCivicReports(movement, dice);
  const contests = await addContests(movement);
  // Each has its own dice, so it does not matter which gets ahead.
  await Promise.all([
    seedHistory(movement, dice),
    seedElection(movement, contests, new Dice(ELECTION_SEED)),
  ]);
  await services.db.run('analyze');
}

/** What the logins and their neighbours have just done, over HTTP as their phones would. */
async function seedDemoWard(server: Server): Promise<void> {
  const cast = await signInCast(server.url);
  for (const seed of [seedTasks, seedEvents, seedGroups, seedReports]) await seed(cast);
  await seedDonations(server, cast);
  await seedPostings(cast);
  await seedNotices(cast);
  await seedFollowUp(cast);
  await seedAdminReset(cast);
}

/** Fills a new database that has its register. */
export async function seedDemo(server: Server): Promise<void> {
  await seedInBulk(server.services);
  await seedDemoWard(server);
}
