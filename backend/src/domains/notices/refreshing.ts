import { MINUTE } from '@townbell/contract/time';
import type { Transaction } from '../../core/database.ts';
import type { Audience } from '../../core/live.ts';
import type { Services } from '../../core/services.ts';
import type { Recipient } from './sending-queries.ts';

/** As many as fit one of the relay's payloads. */
const USERS_PER_EVENT = 200;
const SPREAD_MS_PER_USER = 5;

/** Has these users' phones fetch their inboxes: the more they are, the longer they take over it. */
export function refreshInboxes({ live }: Services, tx: Transaction, users: Recipient[]): void {
  const audiences = users.map(({ userId }): Audience => `user:${userId}`);
  const spreadMs = Math.min(users.length * SPREAD_MS_PER_USER, MINUTE);
  for (let start = 0; start < audiences.length; start += USERS_PER_EVENT) {
    const some = audiences.slice(start, start + USERS_PER_EVENT);
    live.publish(tx, some, { type: 'changed', topics: ['notices'], spreadMs });
  }
}
