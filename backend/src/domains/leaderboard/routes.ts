import { Board, BoardQuery } from '@townbell/contract/leaderboard';
import type { App } from '../../core/domain.ts';
import type { Parts } from '../../core/parts.ts';
import { readBoard } from './service.ts';

export function routes(app: App, parts: Parts): void {
  app.get(
    '/leaderboard',
    { schema: { querystring: BoardQuery, response: { 200: Board } } },
    ({ actor, query }) => readBoard(parts, actor, query.scope),
  );
}
