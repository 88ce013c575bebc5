import { z } from 'zod';
import { isInNigeria, NOT_IN_NIGERIA, type Position } from './positions.ts';

const UNREADABLE = 'Use your location, or paste coordinates like 6.6018, 3.3515.';
const SEVERAL_PLACES = 'That holds more than one place. Paste the coordinates of the venue alone.';
const TOO_ROUGH = 'That is too rough to check in by. Give more decimals, like 6.6018, 3.3515.';
const NO_PIN =
  'That link has no pin in it. In your maps app, hold the venue and copy its coordinates.';

/** A position, or the message that says why there is none. */
type Reading = Position | string;

/** In a maps link: Google's pin, a place given as `6.6,3.3`, and the view's centre `@6.6,3.3`. */
const PIN = /!3d(-?\d+\.\d+)!4d(-?\d+\.\d+)/g;
const PLACE = /[/=:](-?\d+\.\d+),[+ ]*(-?\d+\.\d+)/g;
const CENTRE = /@(-?\d+\.\d+),(-?\d+\.\d+)/g;

function readLink(link: string): Reading {
  if (/\/dir\/|[?&]saddr=/.test(link)) return SEVERAL_PLACES;
  const decoded = link.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  // A link to a named place can be centred kilometres from it.
  const patterns = /\/(place|search)\//.test(link) ? [PIN, PLACE] : [PIN, PLACE, CENTRE];

  for (const pattern of patterns) {
    const [first, ...others] = [...decoded.matchAll(pattern)].map(([, lat, lng]) => ({
      lat: Number(lat),
      lng: Number(lng),
    }));
    if (!first) continue;
    const allAgree = others.every(({ lat, lng }) => lat === first.lat && lng === first.lng);
    return allAgree ? first : SEVERAL_PLACES;
  }
  return NO_PIN;
}

/** Decimal degrees (`6.6018`), or else degrees and minutes with any seconds (`6°36'06.5`). */
const ANGLE =
  /(-?\d{1,3}[.,]\d{3,})|(\d{1,3})[°º]\s*([0-5]?\d(?:[.,]\d+)?)(?:['′’]\s*([0-5]?\d(?:[.,]\d+)?)(?![\d°º]))?/g;
/** Two plain decimals, such as `6.6, 3.35`. With under three places, one can be a kilometre out. */
const DECIMAL_PAIR = /^\s*\d{1,2}\.\d+[\s,;]+\d{1,2}\.\d+\s*$/;
const COMPASS_LETTER = /(?<![a-z])[NSEW](?![a-z])/gi;

const toNumber = (digits = '0'): number => Number(digits.replace(',', '.'));

function readCoordinates(text: string): Reading {
  const angles = [...text.matchAll(ANGLE)].map(
    ([, decimal, degrees, minutes, seconds]) =>
      toNumber(decimal ?? degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600,
  );
  const [first, second] = angles;
  if (angles.length > 2) return SEVERAL_PLACES;
  const hasUnreadDigits = /\d/.test(text.replace(ANGLE, ''));
  if (first === undefined || second === undefined || hasUnreadDigits)
    return DECIMAL_PAIR.test(text) ? TOO_ROUGH : UNREADABLE;

  const compass = (text.match(COMPASS_LETTER) ?? []).join('').toUpperCase();
  if (/[SW]/.test(compass)) return NOT_IN_NIGERIA;
  return compass === 'EN' ? { lat: second, lng: first } : { lat: first, lng: second };
}

/** A place in Nigeria as a maps app copies it: coordinates in any usual notation, or a link. */
export const TypedPosition = z
  .string(UNREADABLE)
  .max(2000, UNREADABLE)
  .transform((typed, context): Position => {
    const reading = /:\/\/|geo:|\/maps/.test(typed) ? readLink(typed) : readCoordinates(typed);
    if (typeof reading !== 'string' && isInNigeria(reading)) return reading;
    context.addIssue(typeof reading === 'string' ? reading : NOT_IN_NIGERIA);
    return z.NEVER;
  });
