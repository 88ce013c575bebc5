import { isInScope } from '@townbell/contract/accounts';
import type { Incident } from '@townbell/contract/incidents';
import { lagosDay } from '@townbell/contract/time';
import type { UnitRef } from '@townbell/contract/units';
import { type Actor } from '../../core/access.ts';
import { notFound } from '../../core/errors.ts';
import type { Vault } from '../../core/vault.ts';
import { isOwn, withOwnership, type Authorship } from '../reports/service.ts';
import type { IncidentRow } from './queries.ts';

/** `outline` is an election incident as a coordinator sees it. */
type Sight = 'whole' | 'outline' | 'none';

const isInsider = (actor: Actor, incident: IncidentRow): boolean =>
  actor.role === 'officer' || isOwn(actor, incident);

export function sightOf(actor: Actor, incident: IncidentRow): Sight {
  if (isInsider(actor, incident)) return 'whole';
  if (!isInScope(actor, incident.unit)) return 'none';
  return incident.kind === 'civic' ? 'whole' : 'outline';
}

/**
 * A polling unit may have one user, and the minute of a report can be matched to the minute that
 * its reporter opened the app. So coordinators and admins get only the ward and the day.
 */
function blurred(incident: Omit<Incident, 'isMine'>, ward: UnitRef): Incident {
  const day = new Date(lagosDay(incident.madeAt)).toISOString();
  return {
    ...incident,
    unit: ward,
    unitId: ward.id,
    madeAt: day,
    createdAt: day,
    dayOnly: true,
    isMine: false,
  };
}

const outlineOf = (incident: IncidentRow): Omit<Incident, 'isMine'> => ({
  ...incident,
  addressText: null,
  lat: null,
  lng: null,
  figures: null,
  contestId: null,
  contestName: null,
  reason: null,
  photoCount: 0,
  photoUrls: [],
});

export const unsealed = (
  vault: Vault,
  incident: IncidentRow,
): Omit<Incident, 'isMine'> & Authorship => ({
  ...incident,
  addressText: incident.sealedAddress && vault.open(incident.sealedAddress),
});

/** An admin who held the reporter's account could send a photo to each report, and look for it. */
const withoutPhotosSentWhileHidden = (incident: IncidentRow): IncidentRow => ({
  ...incident,
  photoUrls: incident.photoUrls.filter((url) => !incident.urlsSentWhileHidden.includes(url)),
});

export function asSeenBy(vault: Vault, actor: Actor, incident: IncidentRow): Incident {
  const sight = sightOf(actor, incident);
  if (sight === 'none') throw notFound('report');
  if (isInsider(actor, incident)) return withOwnership(unsealed(vault, incident), actor);
  return blurred(
    sight === 'outline'
      ? outlineOf(incident)
      : unsealed(vault, withoutPhotosSentWhileHidden(incident)),
    incident.ward,
  );
}
