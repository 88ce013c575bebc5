import { Result } from '@townbell/contract/results';
import type { Domain } from '../../core/domain.ts';
import { anonymise, followRecodedUnits } from '../reports/queries.ts';
import { isReportedBy, listResultsBy } from './queries.ts';
import { routes } from './routes.ts';
import { inFull } from './service.ts';

export const results: Domain = {
  routes,
  onPlacesChanged: (tx) => followRecodedUnits(tx, 'results'),

  mediaParent: {
    kind: 'result',
    fileLimit: async (sql, actor, id) => ((await isReportedBy(sql, id, actor.id)) ? 1 : undefined),
    mayRead: async (sql, actor, id) => actor.role === 'officer' || isReportedBy(sql, id, actor.id),
    onAttached: ({ live }, tx, id) => live.publish(tx, ['officers'], { type: 'report.photo', id }),
  },

  async exportMember({ db }, userId) {
    const own = await listResultsBy(db, userId);
    return { results: own.map((result) => Result.parse(inFull(result))) };
  },

  eraseMember: (_parts, tx, userId) => anonymise(tx, 'results', userId),
};
