import type { Domain } from '../../core/domain.ts';
import { notifyOfTasksNearlyDue, pruneNotices } from './jobs.ts';
import { listNoticesOf, setReportNoticesHidden } from './queries.ts';
import { routes } from './routes.ts';

export const notices: Domain = {
  routes,
  jobs: [
    { name: 'notifyOfTasksNearlyDue', schedule: '*/15 * * * *', run: notifyOfTasksNearlyDue },
    { name: 'pruneNotices', schedule: '37 2 * * *', run: pruneNotices },
  ],
  exportUser: async ({ db }, userId) => ({ notices: await listNoticesOf(db, userId) }),
  hideReports: (_services, tx, userId) => setReportNoticesHidden(tx, userId, true),
  async giveBackReports({ live }, tx, userId) {
    await setReportNoticesHidden(tx, userId, false);
    live.refresh(tx, userId, ['notices']);
  },
};
