import type { Incident } from '@townbell/contract/incidents';
import { mayManage, type Actor } from '../../core/access.ts';
import { notFound } from '../../core/errors.ts';
import type { Vault } from '../../core/vault.ts';
import type { Authorship } from '../reports/queries.ts';
import { withOwnClientId } from '../reports/service.ts';
import type { IncidentRow } from './queries.ts';

/** `outline` is an election incident as a coordinator sees it. */
type Sight = 'whole' | 'outline' | 'none';

export function sightOf(actor: Actor, incident: IncidentRow): Sight {
  if (actor.role === 'officer' || incident.reporterId === actor.id) return 'whole';
  if (!mayManage(actor, incident.unit)) return 'none';
  return incident.kind === 'civic' ? 'whole' : 'outline';
}

/** A polling unit may have one observer, so whatever points to the unit would point to them. */
const outlineOf = (incident: IncidentRow): Incident => ({
  ...incident,
  unit: incident.ward,
  unitId: incident.ward.id,
  addressText: null,
  lat: null,
  lng: null,
  figures: null,
  reason: null,
  photoCount: 0,
  photoUrls: [],
});

export const unsealed = (vault: Vault, incident: IncidentRow): Incident & Authorship => ({
  ...incident,
  addressText: incident.sealedAddress && vault.open(incident.sealedAddress),
});

export function asSeenBy(vault: Vault, actor: Actor, incident: IncidentRow): Incident {
  const sight = sightOf(actor, incident);
  if (sight === 'none') throw notFound('report');
  return sight === 'outline'
    ? outlineOf(incident)
    : withOwnClientId(unsealed(vault, incident), actor);
}
