import { z } from 'zod';
import { Id } from './common.ts';
import { withoutInvisible } from './invisible.ts';

export const Level = z.enum(['national', 'state', 'lga', 'ward', 'pu']);
export type Level = z.infer<typeof Level>;

/** A place as other records carry it. Names are as the register spells them. */
export const UnitRef = z.object({
  id: z.string(),
  level: Level,
  name: z.string(),
  code: z.string(),
  /** The names above it, nearest first, without the nation. */
  trail: z.array(z.string()),
});
export type UnitRef = z.infer<typeof UnitRef>;

export const Unit = UnitRef.extend({
  parentId: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Unit = z.infer<typeof Unit>;

/** The root of the tree, made by the first migration. */
export const NATION: UnitRef = { id: '1', level: 'national', name: 'Nigeria', code: '', trail: [] };

/** A code spells out the path to its unit, so containment needs no look-up. */
export const isWithin = (unit: Pick<UnitRef, 'code'>, area: Pick<UnitRef, 'code'>): boolean =>
  unit.code.startsWith(area.code);

/** How much of `24/11/01/002` is the code of each level. */
export const CODE_LENGTH = { state: 2, lga: 5, ward: 8, pu: 12 };

/** Leaves out each area that lies inside another, whose units would otherwise count twice. */
export function outermost<Area extends Pick<UnitRef, 'code'>>(areas: Area[]): Area[] {
  const codes = new Set(areas.map(({ code }) => code));
  const lengths = [0, ...Object.values(CODE_LENGTH)];
  return areas.filter(
    ({ code }) =>
      !lengths.some((length) => length < code.length && codes.has(code.slice(0, length))),
  );
}

/** Words that are copied along with a code, such as `PU:` or `Polling unit code`. */
const LABEL = /^(?:(?:pu|polling|unit|code|delim|no)[\s.:#]*)+/i;
const SEPARATED_CODE = /^(\d{1,2})(?: (\d{1,2})(?: (\d{1,2})(?: (\d{1,3}))?)?)?$/;
const UNBROKEN_CODE = /^(\d{2})(\d{2})(\d{2})(\d{3})$/;

/** Reads `24-11-01-002`, `24 11 1 2` or `241101002` as `24/11/01/002`; null if it is no code. */
export function readUnitCode(typed: string): string | null {
  const spaced = withoutInvisible(typed)
    .trim()
    .replace(LABEL, '')
    .replace(/[\s/.\-\u2010-\u2015]+/g, ' ')
    .trim();
  const [, state, lga, ward, pu] = SEPARATED_CODE.exec(spaced) ?? UNBROKEN_CODE.exec(spaced) ?? [];
  if (!state) return null;
  return [
    state.padStart(2, '0'),
    lga?.padStart(2, '0'),
    ward?.padStart(2, '0'),
    pu?.padStart(3, '0'),
  ]
    .filter(Boolean)
    .join('/');
}

const CODE_ADVICE = 'A code looks like 24/11/01/002.';
export const UnitCode = z
  .string(CODE_ADVICE)
  .max(30, CODE_ADVICE)
  .transform(readUnitCode)
  .pipe(z.string(CODE_ADVICE));

export const UnitsQuery = z.object({ parentId: Id.optional(), code: UnitCode.optional() });
export type UnitsQuery = z.infer<typeof UnitsQuery>;
