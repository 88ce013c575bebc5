import { Incident } from '@townbell/contract/incidents';
import type { Domain } from '../../core/domain.ts';
import { anonymise, followRecodedUnits } from '../reports/queries.ts';
import { expectPhotos, findIncident, forgetWhereabouts, listIncidentsBy } from './queries.ts';
import { routes } from './routes.ts';
import { sightOf, unsealed } from './visibility.ts';

export const incidents: Domain = {
  routes,
  onPlacesChanged: (tx) => followRecodedUnits(tx, 'incidents'),

  mediaParent: {
    kind: 'incident',
    async fileLimit(sql, actor, id) {
      const incident = await findIncident(sql, id);
      return incident?.reporterId === actor.id ? incident.photoCount : undefined;
    },
    async mayRead(sql, actor, id) {
      const incident = await findIncident(sql, id);
      return incident !== undefined && sightOf(actor, incident) === 'whole';
    },
    expectFewer: expectPhotos,
    onAttached: ({ live }, tx, id) => live.publish(tx, ['officers'], { type: 'report.photo', id }),
  },

  async exportMember({ db, vault }, userId) {
    const own = await listIncidentsBy(db, userId);
    return { incidents: own.map((incident) => Incident.parse(unsealed(vault, incident))) };
  },

  async eraseMember(_parts, tx, userId) {
    await forgetWhereabouts(tx, userId);
    await anonymise(tx, 'incidents', userId);
  },
};
