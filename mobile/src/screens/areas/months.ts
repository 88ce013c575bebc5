import { formatInLagos, lagosClock } from '@townbell/contract/time';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

/** Formats a month such as `2027-01`. */
export const formatMonth = (month: string, pattern = 'MMM yyyy'): string =>
  formatInLagos(`${month}-01T00:00:00Z`, pattern);

/** This month and the eleven before it. */
export const recentMonths = (): string[] =>
  Array.from({ length: 12 }, (_, ago) => format(subMonths(lagosClock(Date.now()), ago), 'yyyy-MM'));
