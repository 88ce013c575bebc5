import { Result } from '@townbell/contract/results';
import type { Domain } from '../../core/domain.ts';
import { hiddenPhotoLimit, isOwn } from '../reports/service.ts';
import { recodeContests } from './contests/queries.ts';
import { contestRoutes } from './contests/routes.ts';
import { listEntryTimesBy } from './declared/queries.ts';
import { declaredRoutes } from './declared/routes.ts';
import {
  anonymiseResults,
  findResultRef,
  listResultsBy,
  recodeResults,
  setResultsHidden,
} from './results/queries.ts';
import { asSeenBy } from './results/reading.ts';
import { resultRoutes } from './results/routes.ts';
import { receiveSheet } from './results/submitting.ts';
import { tallyRoutes } from './tally/routes.ts';
import { lockEveryUnit, rebuildTotals } from './units/queries.ts';

/** Contests, where each polling unit stands in one, results, what was declared, and the tally. */
export const elections: Domain = {
  routes(app, services) {
    contestRoutes(app, services);
    resultRoutes(app, services);
    declaredRoutes(app, services);
    tallyRoutes(app, services);
  },

  // Otherwise a result could hold the totals while it waited for its unit, and the two would deadlock.
  beforeUnitsChange: lockEveryUnit,

  async onUnitsChanged(tx, lgaIds) {
    await recodeContests(tx);
    await recodeResults(tx);
    await rebuildTotals(tx, lgaIds);
  },

  mediaParent: {
    kind: 'result',
    async fileLimit(sql, actor, id) {
      const result = await findResultRef(sql, id);
      return result && isOwn(actor, result) ? result.photoCount : undefined;
    },
    hiddenFileLimit: async (sql, actor, id) =>
      hiddenPhotoLimit(sql, actor, await findResultRef(sql, id)),
    async mayRead(sql, actor, id) {
      if (actor.role === 'officer') return true;
      const result = await findResultRef(sql, id);
      return result !== undefined && isOwn(actor, result);
    },
    onAttached: receiveSheet,
  },

  async exportUser({ db }, userId) {
    const own = await listResultsBy(db, userId);
    const observer = { id: userId, role: 'volunteer' } as const;
    return {
      results: own.map((result) => Result.parse(asSeenBy(observer, result))),
      declaredResultsEnteredAsOfficer: await listEntryTimesBy(db, userId),
    };
  },

  hideReports: (_services, tx, userId) => setResultsHidden(tx, userId, true),
  giveBackReports: (_services, tx, userId) => setResultsHidden(tx, userId, false),
  eraseUser: (_services, tx, userId) => anonymiseResults(tx, userId),
};
