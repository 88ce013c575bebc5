import { RECENT_DAYS } from '@townbell/contract/people';
import { DAY, formatInLagos, lagosDay } from '@townbell/contract/time';

export interface Periods {
  newSince: Date;
  activeFrom: Date;
  activeUntil: Date;
}

const daysBefore = (time: Date, days: number): Date => new Date(time.getTime() - days * DAY);

/**
 * Activity is judged once a week, as Monday begins in Lagos. If its 30 days moved with the clock,
 * a coordinator who looked daily would learn the very day on which someone took part.
 */
export function periodsAt(now: Date): Periods {
  const daysSinceMonday = Number(formatInLagos(now, 'i')) - 1;
  const monday = new Date(`${lagosDay(daysBefore(now, daysSinceMonday))}T00:00+01:00`);
  return {
    newSince: daysBefore(now, RECENT_DAYS),
    activeFrom: daysBefore(monday, RECENT_DAYS),
    activeUntil: monday,
  };
}
