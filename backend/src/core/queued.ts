import { QUEUED_FOR_HEADER } from '@townbell/contract/common';
import { LAST_CONTACT_HEADER, SINCE_CONTACT_HEADER } from '@townbell/contract/last-contact';
import { DAY, MINUTE, SECOND } from '@townbell/contract/time';
import type { FastifyRequest } from 'fastify';

/** When the user did something, and when the news of it reached us. */
export interface Timing {
  /** Our best estimate, from `earliestAt` to `receivedAt`. */
  madeAt: Date;
  /** The earliest that it can have been: the phone's last contact with us before it. */
  earliestAt: Date;
  receivedAt: Date;
  /** The phone's clock jumped, so all we know is that it was between `earliestAt` and `receivedAt`. */
  isDoubtful: boolean;
}

/** A slow request and a drifting clock account for this much. More means that the clock was set. */
const CLOCK_TOLERANCE = 5 * MINUTE;

/** With no last contact to check it against, a longer wait is more likely a clock that was reset. */
const LONGEST_UNCHECKED_WAIT = 30 * DAY;

const OLDEST_CONTACT = 365 * DAY;

/** Never refuses: a time that is missing or makes no sense is no reason to lose someone's work. */
export function timingOf({ headers }: Pick<FastifyRequest, 'headers'>, receivedAt: Date): Timing {
  const ago = (ms: number): Date => new Date(receivedAt.getTime() - ms);
  const waited = Number(headers[QUEUED_FOR_HEADER] ?? 0) * SECOND;
  const sinceContact = receivedAt.getTime() - Date.parse(String(headers[LAST_CONTACT_HEADER]));
  const hasContact = sinceContact >= 0 && sinceContact <= OLDEST_CONTACT;

  if (!hasContact) {
    const isBelievable = waited >= 0 && waited <= LONGEST_UNCHECKED_WAIT;
    return {
      madeAt: ago(isBelievable ? waited : 0),
      earliestAt: ago(isBelievable ? waited : LONGEST_UNCHECKED_WAIT),
      receivedAt,
      isDoubtful: !isBelievable,
    };
  }

  const sinceContactByPhone = Number(headers[SINCE_CONTACT_HEADER]) * SECOND;
  const clockKeptTime = Math.abs(sinceContact - sinceContactByPhone) <= CLOCK_TOLERANCE;
  const isPossible = waited >= 0 && waited <= sinceContact + CLOCK_TOLERANCE;
  return {
    madeAt: ago(waited >= 0 ? Math.min(waited, sinceContact) : 0),
    earliestAt: ago(sinceContact),
    receivedAt,
    isDoubtful: !(clockKeptTime && isPossible),
  };
}

/** The time to hold against a deadline. A doubtful one gets the benefit of the doubt. */
export const creditedAt = ({ isDoubtful, earliestAt, madeAt }: Timing): Date =>
  isDoubtful ? earliestAt : madeAt;

/** Work that arrives after `limit` counts if it was made by then and took at most 24 hours. */
export function wasInTime(timing: Timing, limit: Date): boolean {
  const { isDoubtful, madeAt, receivedAt } = timing;
  // Work with a doubtful time may have been made as late as the limit itself.
  const waited = receivedAt.getTime() - (isDoubtful ? limit : madeAt).getTime();
  return receivedAt <= limit || (creditedAt(timing) <= limit && waited <= DAY);
}
