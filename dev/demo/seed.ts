import type { Server } from '@townbell/backend/server';
import { registerCast } from './cast.ts';
import { seedEvents, seedGroups, seedNews } from './community.ts';
import { seedDonations } from './donations.ts';
import { seedFollowUp } from './follow-up.ts';
import { seedNotices } from './notices.ts';
import { seedAdminReset } from './officers.ts';
import { seedPeople } from './people.ts';
import { seedPostings } from './postings.ts';
import { seedReports } from './reports.ts';
import { seedTasks } from './tasks.ts';

/** Fills a new database by acting as its users would, over HTTP. */
export async function seedDemo(server: Server): Promise<void> {
  const cast = await registerCast(server);
  for (const seed of [seedTasks, seedEvents, seedNews, seedGroups, seedReports]) await seed(cast);
  await seedPeople(cast);
  await seedDonations(server, cast);
  await seedPostings(cast);
  await seedNotices(cast);
  await seedFollowUp(cast);
  await seedAdminReset(cast);
}
