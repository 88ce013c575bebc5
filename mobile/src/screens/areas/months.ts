import { lagosClock } from '@townbell/contract/time';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

/** This month and the eleven before it. */
export const recentMonths = (today: string): string[] =>
  Array.from({ length: 12 }, (_, ago) => format(subMonths(lagosClock(today), ago), 'yyyy-MM'));
