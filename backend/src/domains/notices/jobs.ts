import { DAYS_NOTICES_ARE_KEPT, NEARLY_DUE_MS } from '@townbell/contract/notices';
import { DAY } from '@townbell/contract/time';
import type { Services } from '../../core/services.ts';
import { deleteNoticesBefore } from './queries.ts';
import { refreshInboxes } from './refreshing.ts';
import { insertForTasksDueBy } from './sending-queries.ts';

/** Few enough that the statement ends well within the query timeout. */
const PRUNED_AT_ONCE = 10_000;

export function notifyOfTasksNearlyDue(services: Services): Promise<void> {
  const now = services.now();
  const dueBy = new Date(now.getTime() + NEARLY_DUE_MS);
  return services.db.transaction(async (tx) => {
    refreshInboxes(services, tx, await insertForTasksDueBy(tx, dueBy, now));
  });
}

export async function pruneNotices({ db, now }: Services): Promise<void> {
  const oldestKept = new Date(now().getTime() - DAYS_NOTICES_ARE_KEPT * DAY);
  let deleted: number;
  do {
    deleted = await deleteNoticesBefore(db, oldestKept, PRUNED_AT_ONCE);
  } while (deleted === PRUNED_AT_ONCE);
}
