import { Posting } from '@townbell/contract/postings';
import type { Domain } from '../../core/domain.ts';
import { eraseUnansweredPostings, giveBackPostings, hidePostings } from './account-changes.ts';
import { listOwnPostings } from './choosing.ts';
import { routes } from './routes.ts';
import { rebuildCounts } from './unit-queries.ts';

/** Where observers will be on a polling day, what they answer there, and the counts of both. */
export const postings: Domain = {
  routes,
  onUnitsChanged: rebuildCounts,

  async exportUser({ db }, userId) {
    return { postings: (await listOwnPostings(db, userId)).map((row) => Posting.parse(row)) };
  },

  hideReports: (_services, tx, userId) => hidePostings(tx, userId),
  giveBackReports: (_services, tx, userId) => giveBackPostings(tx, userId),
  eraseUser: (_services, tx, userId) => eraseUnansweredPostings(tx, userId),
};
