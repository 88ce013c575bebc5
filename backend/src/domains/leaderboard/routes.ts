import { Board, BoardQuery } from '@townbell/contract/leaderboard';
import type { App } from '../../core/domain.ts';
import type { Parts } from '../../core/parts.ts';
import { readBoard } from './service.ts';
import { TopCache } from './top-cache.ts';
import { readTop } from './top.ts';

export function routes(app: App, parts: Parts): void {
  const tops = new TopCache((board) => readTop(parts, board));
  parts.live.onBoardChanged((change) => tops.noteChange(change));

  app.get(
    '/leaderboard',
    {
      // The quickest level adds about 90 bytes to a board, for a third of the work.
      compress: { zlibOptions: { level: 1 } },
      schema: { querystring: BoardQuery, response: { 200: Board } },
    },
    ({ actor, query }) => readBoard(parts, tops, actor, query.scope),
  );
}
