import { addAppointments } from './appointments.ts';
import { addBadges } from './badges.ts';
import type { Dice } from './dice.ts';
import { addDonations } from './donations.ts';
import { addEvents } from './events.ts';
import { addGroups } from './groups.ts';
import { fillInboxes } from './inboxes.ts';
import { saveJournal } from './journal.ts';
import type { Movement } from './movement.ts';
import { addNews } from './news.ts';
import { addReferrals } from './referrals.ts';
import { addTasks } from './tasks.ts';
import { settleTotals } from './totals.ts';
import { addTraining } from './training.ts';
import { addVisits } from './visits.ts';

/** Three months of what the members have done, and all that follows from it. */
export async function seedHistory(movement: Movement, dice: Dice): Promise<void> {
  addAppointments(movement);
  addVisits(movement, dice);
  await addTasks(movement, dice);
  await addReferrals(movement, dice);
  await addEvents(movement, dice);
  await addTraining(movement, dice);
  await addDonations(movement, dice);
  await addGroups(movement, dice);
  await addNews(movement, dice);

  await saveJournal(movement);
  // Until it has looked, PostgreSQL plans as if these tables were empty.
  await movement.services.db.run(
    'analyze users, points_entries, assignments, rsvps, training_progress',
  );
  await settleTotals(movement);
  await addBadges(movement);
  await fillInboxes(movement);
}
