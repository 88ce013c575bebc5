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

const DECIMAL_DEGREES = /(-?\d{1,3}[.,]\d{3,})/g;
const DEGREES_MINUTES_SECONDS = /(\d{1,3})°\s*(\d{1,2})['′’]\s*([\d.]+)/g;

/** Reads coordinates as a maps app copies them: decimal, in a link, or as 6°36'06.5"N 3°21'05.4"E. */
export function readPosition(typed: string): Position | undefined {
  const sexagesimal = [...typed.matchAll(DEGREES_MINUTES_SECONDS)].map(
    ([, degrees, minutes, seconds]) =>
      Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600,
  );
  const decimal = [...typed.matchAll(DECIMAL_DEGREES)].map(([degrees]) =>
    Number(degrees.replace(',', '.')),
  );
  const [lat, lng] = sexagesimal.length > 0 ? sexagesimal : decimal;
  return Position.safeParse({ lat, lng }).data;
}
