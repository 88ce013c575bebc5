import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LAGOS_ZONE = 'Africa/Lagos';

export type Time = Date | string | number;

/**
 * What a clock in Lagos shows at that time, for date-fns to read. Lagos is UTC+1 all year, and a
 * fixed offset spares the phone the Intl polyfills that named zones need on Hermes.
 */
export const lagosClock = (time: Time): Date => new UTCDate(new Date(time).getTime() + HOUR);

export const formatInLagos = (time: Time, pattern: string): string =>
  format(lagosClock(time), pattern);

export const lagosDay = (time: Time): string => formatInLagos(time, 'yyyy-MM-dd');
