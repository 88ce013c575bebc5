import { z } from 'zod';
import { Id, optionalText, SearchQuery, text, wholeNumber } from './common.ts';
import { MAX_PARTIES, PartyCode } from './figures.ts';
import { isWithin, UnitCode, UnitRef } from './units.ts';
import { Repeatable, Versioned } from './writes.ts';

/** A starting list for a new contest: the parties registered with INEC in January 2027. */
export const REGISTERED_PARTIES =
  'A, AA, AAC, ADC, ADP, APC, APGA, APM, APP, BP, DLA, LP, NDC, NDP, NNPP, NRM, PDP, PRP, SDP, YP, YPP, ZLP';

/** The offices of a general election, highest first. A contest may name any other. */
export const OFFICES = [
  'President',
  'Senate',
  'House of Representatives',
  'Governor',
  'State Assembly',
];

export function officeRank(office: string | null): number {
  const index = OFFICES.indexOf(office ?? '');
  return index < 0 ? OFFICES.length : index;
}

/** `SENATE` and `Senate` are one office. */
export const Office = optionalText('an office', 60).overwrite(
  (typed) => OFFICES.find((office) => office.toLowerCase() === typed.toLowerCase()) ?? typed,
);

export const PollDate = z.iso
  .date('Choose the day of the poll.')
  .startsWith('20', 'Choose the day of the poll.');

/** Reads a list of codes with spaces, commas or the like between them. */
export const splitCodes = (typed: string): string[] => typed.split(/[\s,;|]+/).filter(Boolean);

export const ContestDetails = z.object({
  name: text('a name', 100),
  office: Office.nullish(),
  pollDate: PollDate,
  unitIds: z
    .array(Id, 'Add at least one area.')
    .min(1, 'Add at least one area.')
    .max(200, 'A contest has at most 200 areas.'),
  parties: z
    .array(PartyCode, 'Enter the party codes.')
    .min(1, 'Enter the party codes.')
    .max(MAX_PARTIES, `A contest has at most ${MAX_PARTIES} parties.`)
    .refine((codes) => new Set(codes).size === codes.length, 'A party is listed twice.'),
});
export type ContestDetails = z.infer<typeof ContestDetails>;

export const ContestStatus = z.enum(['open', 'closed']);
export type ContestStatus = z.infer<typeof ContestStatus>;

export const NewContest = ContestDetails.extend(Repeatable.shape);
export type NewContest = z.infer<typeof NewContest>;

/** An edit that leaves out `office` keeps it. */
export const ContestEdit = ContestDetails.extend(Versioned.shape);
export type ContestEdit = z.infer<typeof ContestEdit>;

export const ContestsQuery = SearchQuery.extend({
  status: ContestStatus.optional(),
  pollDate: PollDate.optional(),
  office: Office.optional(),
  /** Those in which this unit, or any inside it, votes. `unitCode` says the same by its code. */
  unitId: Id.optional(),
  unitCode: UnitCode.optional(),
  /** The size of a page. Without it, the list comes whole. */
  limit: z.coerce.number('That is not a number.').pipe(wholeNumber(1, 100)).optional(),
});
export type ContestsQuery = z.infer<typeof ContestsQuery>;

export const ContestStatusChange = Repeatable.extend({ status: ContestStatus });
export type ContestStatusChange = z.infer<typeof ContestStatusChange>;

export const Contest = z.object({
  id: z.string(),
  name: z.string(),
  office: z.string().nullable(),
  pollDate: z.string(),
  unitIds: z.array(z.string()),
  units: z.array(UnitRef),
  parties: z.array(z.string()),
  status: ContestStatus,
  version: z.number(),
});
export type Contest = z.infer<typeof Contest>;

export const covers = ({ units }: Pick<Contest, 'units'>, unit: Pick<UnitRef, 'code'>): boolean =>
  units.some((area) => isWithin(unit, area));

/** A day that has contests: how many are open and closed, and for which offices. */
export const PollingDay = z.object({
  pollDate: z.string(),
  open: z.number(),
  closed: z.number(),
  offices: z.array(z.string()),
});
export type PollingDay = z.infer<typeof PollingDay>;

export const PollingDayParams = z.object({ pollDate: PollDate });

/** Of two days that are equally near, the earlier: its sheets may still be coming in. */
export function nearestDay(days: string[], today: string): string | undefined {
  const distance = (day: string): number => Math.abs(Date.parse(day) - Date.parse(today));
  return [...days].sort((a, b) => distance(a) - distance(b) || a.localeCompare(b))[0];
}
