import { isInScope } from '@townbell/contract/accounts';
import type { Domain } from '../../core/domain.ts';
import { removeFiles } from '../media/service.ts';
import {
  findPhotoAccess,
  listAssignmentsOf,
  recodeAssignments,
  updatePhotoCount,
} from './assignment-queries.ts';
import { routes } from './routes.ts';
import { freeSlotsOf } from './slots.ts';

export const tasks: Domain = {
  routes,
  onUnitsChanged: recodeAssignments,

  mediaParent: {
    kind: 'assignment',
    async fileLimit(sql, actor, id) {
      const assignment = await findPhotoAccess(sql, id);
      return assignment?.userId === actor.id ? assignment.photoCount : undefined;
    },
    async mayRead(sql, actor, id) {
      const assignment = await findPhotoAccess(sql, id);
      if (!assignment) return false;
      return assignment.userId === actor.id || isInScope(actor, assignment);
    },
    expectFewer: updatePhotoCount,
    async onAttached({ live }, tx, id) {
      const assignment = await findPhotoAccess(tx, id);
      if (assignment) live.refreshCoordinators(tx, { code: assignment.code }, ['completions']);
    },
  },

  exportUser: async ({ db, now }, userId) => ({
    assignments: await listAssignmentsOf(db, now(), userId),
  }),

  async eraseUser(services, tx, userId) {
    const assignments = await listAssignmentsOf(tx, services.now(), userId);
    await removeFiles(
      services,
      tx,
      'assignment',
      assignments.map(({ id }) => id),
    );
    await freeSlotsOf(tx, userId);
  },
};
