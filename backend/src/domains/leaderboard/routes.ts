import { Board, BoardQuery } from '@townbell/contract/leaderboard';
import type { App } from '../../core/domain.ts';
import type { Services } from '../../core/services.ts';
import { readBoard } from './service.ts';
import { TopCache } from './top-cache.ts';
import { readTop } from './top.ts';

export function routes(app: App, services: Services): void {
  const tops = new TopCache((board) => readTop(services, board));
  services.live.onBoardChanged((change) => tops.noteChange(change));

  app.get(
    '/leaderboard',
    {
      // The quickest level adds about 90 bytes to a board, for a third of the work.
      compress: { zlibOptions: { level: 1 } },
      schema: { querystring: BoardQuery, response: { 200: Board } },
    },
    ({ actor, query }) => readBoard(services, tops, actor, query.scope),
  );
}
