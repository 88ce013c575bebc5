import { DAILY_LOGIN_POINTS } from '@townbell/contract/points';
import { lagosDay } from '@townbell/contract/time';
import type { Dice } from './dice.ts';
import type { Movement } from './movement.ts';
import { DAYS_OF_HISTORY } from './people.ts';

/** Everyone opens the app as they join, and the keen ones on most days after. */
export function addVisits({ calendar, members, journal }: Movement, dice: Dice): void {
  for (let day = DAYS_OF_HISTORY; day >= 0; day -= 1) {
    const refId = lagosDay(calendar.hourOn(day, 12));
    for (const member of members.filter(({ daysAgo }) => daysAgo >= day)) {
      const isFirstDay = Math.floor(member.daysAgo) === day;
      if (!isFirstDay && !dice.chance(0.8 * member.zeal)) continue;
      journal.awards.push({
        userId: member.id,
        amount: DAILY_LOGIN_POINTS,
        reason: 'dailyLogin',
        refId,
        daysAgo: isFirstDay ? member.daysAgo : day + dice.between(0, 1),
      });
    }
  }
}
