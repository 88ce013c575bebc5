import { QUEUED_FOR_HEADER } from '@townbell/contract/common';
import { DAY, SECOND } from '@townbell/contract/time';
import type { FastifyRequest } from 'fastify';
import { invalid } from './errors.ts';

/** When the member did something, and when the news of it reached us. */
export interface Timing {
  madeAt: Date;
  receivedAt: Date;
}

/** A longer wait means that the phone's clock was reset, which is no reason to refuse its work. */
const LONGEST_WAIT = 365 * DAY;

export function timingOf(request: FastifyRequest, receivedAt: Date): Timing {
  const seconds = String(request.headers[QUEUED_FOR_HEADER] ?? 0);
  if (!/^\d{1,10}(\.\d+)?$/.test(seconds)) {
    throw invalid({ 'Queued-For': 'Queued-For must be a number of seconds, 0 or more.' });
  }
  const waited = Math.min(Number(seconds) * SECOND, LONGEST_WAIT);
  return { madeAt: new Date(receivedAt.getTime() - waited), receivedAt };
}

/** Work that arrives after `limit` counts if it was made by then and took at most 24 hours. */
export function wasInTime({ madeAt, receivedAt }: Timing, limit: Date): boolean {
  const waited = receivedAt.getTime() - madeAt.getTime();
  return receivedAt <= limit || (madeAt <= limit && waited <= DAY);
}
