import { Board, BoardQuery } from '@townbell/contract/leaderboard';
import type { App } from '../../core/domain.ts';
import type { Parts } from '../../core/parts.ts';
import { foldCountChanges } from './ranks.ts';
import { readBoard } from './service.ts';
import { TopCache } from './top-cache.ts';
import { readTop } from './top.ts';

const FOLD_EVERY_MS = 500;

function keepFolding(app: App, { db, log }: Parts): void {
  let folding: Promise<void> | undefined;
  const timer = setInterval(() => {
    folding ??= foldCountChanges(db)
      .catch((err: unknown) => log.warn({ err }, 'rank counts are waiting for the database'))
      .finally(() => (folding = undefined));
  }, FOLD_EVERY_MS);
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await folding;
  });
}

export function routes(app: App, parts: Parts): void {
  const tops = new TopCache((board) => readTop(parts, board));
  parts.live.onBoardChanged((change) => tops.noteChange(change));
  keepFolding(app, parts);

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
