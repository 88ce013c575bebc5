import { CODE_LENGTH, type Level, type UnitRef } from '@townbell/contract/units';
import { dotted } from './words';

export const LEVEL_LABELS: Record<Level, string> = {
  national: 'National',
  state: 'State',
  lga: 'LGA',
  ward: 'Ward',
  pu: 'PU',
};

const STAYS_IN_CAPITALS = /^([IVX]+|FCT|LGA|LGEA|LEA|GRA|INEC|UBE|PHC|GSS|GDSS|CMS|RCM|ECWA|AMAC)$/;

/** The register is in capitals, which are slow to read and wide on a small screen. */
export function readableName(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.replace(/\p{L}[\p{L}\p{M}']*/gu, (word) =>
    STAYS_IN_CAPITALS.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

export const nameOf = (unit: Pick<UnitRef, 'name'>): string => readableName(unit.name);

/** What lies above a place. Polling units share names, so theirs starts with the code. */
export const whereIs = ({ level, code, trail }: UnitRef): string =>
  dotted(level === 'pu' && code, ...trail.map(readableName));

/** `Anifowoshe · Ikeja · Lagos` */
export const fullNameOf = (unit: UnitRef): string => dotted(nameOf(unit), whereIs(unit));

/** Tells a place from the others in an area: `Unit 003, Anifowoshe, Ikeja` in Lagos. Empty for the area itself. */
export function placeWithin(unit: UnitRef, area: UnitRef): string {
  const own = unit.level === 'pu' ? `Unit ${unit.code.slice(CODE_LENGTH.ward + 1)}` : nameOf(unit);
  const names = [own, ...unit.trail.map(readableName)];
  const namesOfArea = area.level === 'national' ? 0 : area.trail.length + 1;
  return names.slice(0, names.length - namesOfArea).join(', ');
}

export const formatPosition = ({ lat, lng }: { lat: number; lng: number }): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
