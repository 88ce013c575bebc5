import { SupportGroup } from '@townbell/contract/groups';
import type { Domain } from '../../core/domain.ts';
import { removeFiles } from '../media/service.ts';
import { readAllMembers } from './members.ts';
import {
  expectDocuments,
  findGroup,
  forgetLeader,
  listGroupsLedBy,
  type GroupRow,
} from './queries.ts';
import { routes } from './routes.ts';
import { maySeeWhole, openGroup } from './service.ts';

export const groups: Domain = {
  routes,

  mediaParent: {
    kind: 'group',
    acceptsPdf: true,
    async fileLimit(sql, actor, id) {
      const group = await findGroup(sql, id);
      return group?.leaderId === actor.id ? group.documentCount : undefined;
    },
    async mayRead(sql, actor, id) {
      const group = await findGroup(sql, id);
      return group !== undefined && maySeeWhole(actor, group);
    },
    expectFewer: expectDocuments,
  },

  async exportUser(services, userId) {
    const withMembers = async (group: GroupRow): Promise<object> => ({
      ...SupportGroup.parse(openGroup(services.vault, group)),
      members: await readAllMembers(services, group.id),
    });
    return {
      groups: await Promise.all((await listGroupsLedBy(services.db, userId)).map(withMembers)),
    };
  },

  async eraseUser(services, tx, userId) {
    const led = await listGroupsLedBy(tx, userId);
    await removeFiles(
      services,
      tx,
      'group',
      led.map(({ id }) => id),
    );
    await forgetLeader(tx, userId);
  },
};
