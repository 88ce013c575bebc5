import { formatInLagos, lagosClock, type Time } from '@townbell/contract/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

// Every time is shown as Lagos time, whatever zone the phone is set to.

export const daysFromToday = (time: Time, now: Time = Date.now()): number =>
  differenceInCalendarDays(lagosClock(time), lagosClock(now));

const yearUnlessThis = (time: Time): string =>
  formatInLagos(time, 'yyyy') === formatInLagos(Date.now(), 'yyyy') ? '' : ' yyyy';

/** `10:00` */
export const formatClock = (time: Time): string => formatInLagos(time, 'HH:mm');

/** `Sat 9 Jan` */
export const formatDay = (time: Time): string =>
  formatInLagos(time, `EEE d MMM${yearUnlessThis(time)}`);

/** `Jan 2027`, for the month `2027-01`. */
export const formatMonth = (month: string, pattern = 'MMM yyyy'): string =>
  formatInLagos(`${month}-01`, pattern);

/** `Sat 9 Jan, 10:00` */
export const formatMoment = (time: Time): string => `${formatDay(time)}, ${formatClock(time)}`;

/** `Today 11:42`, `Yesterday 17:05`, and before that in full. */
export function formatRecent(time: Time, now: Time = Date.now()): string {
  const days = daysFromToday(time, now);
  if (days === 0) return `Today ${formatClock(time)}`;
  return days === -1 ? `Yesterday ${formatClock(time)}` : formatMoment(time);
}

/** `today`, `tomorrow`, `Friday`, and after that `9 Jan`. */
export function formatSoon(time: Time): string {
  const days = daysFromToday(time);
  if (days === 0) return 'today';
  if (days === 1) return 'tomorrow';
  return formatInLagos(time, days > 1 && days < 7 ? 'EEEE' : `d MMM${yearUnlessThis(time)}`);
}
