import { Incident } from '@townbell/contract/incidents';
import type { Domain } from '../../core/domain.ts';
import { hiddenPhotoLimit, isOwn } from '../reports/service.ts';
import { listNoteTimesBy } from './notes.ts';
import {
  anonymiseIncidents,
  expectPhotos,
  findIncident,
  listIncidentsBy,
  recodeIncidents,
  setIncidentsHidden,
} from './queries.ts';
import { routes } from './routes.ts';
import { triageRoutes } from './triage-routes.ts';
import { sightOf, unsealed } from './visibility.ts';

export const incidents: Domain = {
  routes(app, services) {
    routes(app, services);
    triageRoutes(app, services);
  },
  onUnitsChanged: recodeIncidents,

  mediaParent: {
    kind: 'incident',
    async fileLimit(sql, actor, id) {
      const incident = await findIncident(sql, id);
      return incident && isOwn(actor, incident) ? incident.photoCount : undefined;
    },
    hiddenFileLimit: async (sql, actor, id) =>
      hiddenPhotoLimit(sql, actor, await findIncident(sql, id)),
    isIrregularSheet: async (sql, id) => Boolean((await findIncident(sql, id))?.figures),
    async mayRead(sql, actor, id) {
      const incident = await findIncident(sql, id);
      return incident !== undefined && sightOf(actor, incident) === 'whole';
    },
    expectFewer: expectPhotos,
    onAttached: ({ live }, tx, id) => live.publish(tx, ['officers'], { type: 'report.photo', id }),
  },

  async exportUser({ db, vault }, userId) {
    const own: Incident[] = [];
    for await (const incident of listIncidentsBy(db, userId))
      own.push(Incident.parse({ ...unsealed(vault, incident), isMine: true }));
    return {
      incidents: own,
      notesWrittenAsOfficer: await listNoteTimesBy(db, userId),
    };
  },

  hideReports: (_services, tx, userId) => setIncidentsHidden(tx, userId, true),
  giveBackReports: (_services, tx, userId) => setIncidentsHidden(tx, userId, false),
  eraseUser: (_services, tx, userId) => anonymiseIncidents(tx, userId),
};
