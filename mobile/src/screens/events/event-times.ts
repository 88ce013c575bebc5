import type { CivicEvent } from '@townbell/contract/events';
import { HOUR } from '@townbell/contract/time';

const USUAL_LENGTH_MS = 2 * HOUR;

/** Where the end goes when a start is picked. Either of the form's times may still be empty. */
export function endFor(
  newStart: string,
  { startsAt, endsAt }: Pick<CivicEvent, 'startsAt' | 'endsAt'>,
): string {
  const length = endsAt ? Date.parse(endsAt) - Date.parse(startsAt || newStart) : 0;
  return new Date(Date.parse(newStart) + (length > 0 ? length : USUAL_LENGTH_MS)).toISOString();
}
