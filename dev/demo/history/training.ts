import type { Dice } from './dice.ts';
import { loginOf, type Movement } from './movement.ts';
import { insertRows } from './rows.ts';

/** This leaves the volunteer login some to mark complete. */
const MODULES_OF_THE_VOLUNTEER = 4;

/** Members take the modules in order, a few days apart, and the keen ones finish. */
export async function addTraining(movement: Movement, dice: Dice): Promise<void> {
  const { services, calendar, members, journal } = movement;
  const volunteer = loginOf(movement, 'volunteer');
  const modules = await services.db.rows<{ refId: string; title: string; amount: number }>(
    'select id as "refId", title, points as amount from modules order by position',
  );

  const progress = [];
  for (const member of members) {
    const count =
      member === volunteer ? MODULES_OF_THE_VOLUNTEER : Math.round(member.zeal * dice.whole(8, 24));
    let { daysAgo } = member;
    for (const module of modules.slice(0, count)) {
      daysAgo -= dice.between(0.05, 4);
      if (daysAgo < 0) break;
      const completedAt = calendar.moment(daysAgo);
      progress.push({ user_id: member.id, module_id: module.refId, completed_at: completedAt });
      journal.awards.push({ ...module, userId: member.id, reason: 'training', daysAgo });
    }
  }
  await insertRows(services.db, 'training_progress', progress);
}
