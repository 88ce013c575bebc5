import { z } from 'zod';
import { formatNumber, Latitude, Longitude } from './common.ts';

export const Position = z.object({ lat: Latitude, lng: Longitude });
export type Position = z.infer<typeof Position>;

const EARTH_RADIUS_METRES = 6_371_000;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Along the ground, by the haversine formula. */
export function metresBetween(a: Position, b: Position): number {
  const northward = Math.sin(radians(b.lat - a.lat) / 2) ** 2;
  const eastward = Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  const haversine = northward + Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * eastward;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function formatDistance(metres: number): string {
  if (metres < 999.5) return `${Math.round(metres)} m`;
  return metres < 10_000
    ? `${(metres / 1000).toFixed(1)} km`
    : `${formatNumber(Math.round(metres / 1000))} km`;
}

export const NOT_IN_NIGERIA =
  'That is not in Nigeria. The latitude comes first, as in 6.6018, 3.3515.';

/** Nigeria's outline as [lat, lng], clockwise from Badagry, drawn a little outside the border. */
// prettier-ignore
const OUTLINE: [number, number][] = [
  [6.2, 2.55], [9.2, 2.55], [10.5, 3.35], [12.6, 3.4], [13.7, 4], [14.05, 5.5], [13.85, 6.6],
  [13.5, 7.9], [13.1, 9.3], [13.55, 10.3], [13.45, 12.3], [13.95, 13.6], [13.1, 14.35],
  [12.2, 14.85], [11.4, 14.8], [11, 14], [9.6, 13.45], [8.6, 13], [7.2, 12.1], [6.35, 11.65],
  [6.3, 11], [6.6, 10.1], [5.7, 9.1], [4.8, 8.9], [4.3, 8.5], [4.1, 5.7], [5.1, 5.1], [6.1, 4.4],
];

/** A line due east from a point inside the outline crosses it an odd number of times. */
export function isInNigeria({ lat, lng }: Position): boolean {
  const crossed = OUTLINE.filter(([toLat, toLng], index) => {
    const [fromLat, fromLng] = OUTLINE.at(index - 1) ?? [toLat, toLng];
    const spansLatitude = Math.min(fromLat, toLat) <= lat && lat < Math.max(fromLat, toLat);
    const lngAtLatitude = fromLng + ((lat - fromLat) / (toLat - fromLat)) * (toLng - fromLng);
    return spansLatitude && lngAtLatitude > lng;
  });
  return crossed.length % 2 === 1;
}
