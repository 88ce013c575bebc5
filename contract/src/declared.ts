import { z } from 'zod';
import { chosenId, Id, optionalText, PageQuery, Timestamp, wholeNumber } from './common.ts';
import { PollDate, type Contest } from './contests.ts';
import { MAX_PARTIES, PartyCode } from './figures.ts';
import { withoutInvisible } from './invisible.ts';
import { readWholeNumber } from './typed-numbers.ts';
import { CODE_LENGTH, isWithin, UnitRef } from './units.ts';
import { Repeatable, Versioned } from './writes.ts';

/** Above the nation's register. */
const DeclaredCount = wholeNumber(0, 200_000_000);

export const FIGURE_ADVICE = 'Enter a whole number, or leave it blank if it is not known.';
export const NO_FIGURES_ADVICE = 'Enter the votes of at least one party.';

/**
 * Undefined when the figure is not known, and NaN when it is no figure. A dash is NaN: it means 0 on
 * a sheet but "not known" in a newspaper, and a wrong 0 would show as a shortfall.
 */
export function readDeclaredCount(typed: string): number | undefined {
  const tidy = withoutInvisible(typed).trim();
  if (/^(n\/?a|unknown|not known)?$/i.test(tidy)) return undefined;
  if (/^(nill?|zero)$/i.test(tidy)) return 0;
  return DeclaredCount.safeParse(readWholeNumber(tidy)).data ?? NaN;
}

export const holdsWholeSeat = (
  { units }: Pick<Contest, 'units'>,
  place: Pick<UnitRef, 'code'>,
): boolean => units.every((area) => isWithin(area, place));

/**
 * The code under which a place's declared result is kept. Every place that holds the whole seat
 * shares one, kept under the smallest of them: the state, for a seat that spans several LGAs.
 */
export function declaredCodeOf(
  contest: Pick<Contest, 'units'>,
  place: Pick<UnitRef, 'code'>,
): string {
  if (!holdsWholeSeat(contest, place)) return place.code;
  const anArea = contest.units[0]?.code ?? '';
  const around = [CODE_LENGTH.ward, CODE_LENGTH.lga, CODE_LENGTH.state].map((length) =>
    anArea.slice(0, length),
  );
  return around.find((code) => holdsWholeSeat(contest, { code })) ?? '';
}

const SourceText = optionalText('where it was declared or published', 300);
export const Source = SourceText.min(1, 'Enter where it was declared or published.');

/** A party that is left out of `votes` is unknown. `version` is 0 for a place's first entry. */
export const DeclaredEdit = Versioned.extend({
  unitId: chosenId('Choose a ward, LGA, state or seat.'),
  votes: z
    .record(z.string(), DeclaredCount, NO_FIGURES_ADVICE)
    .refine((votes) => Object.keys(votes).length > 0, NO_FIGURES_ADVICE)
    .refine(
      (votes) => Object.keys(votes).length <= MAX_PARTIES,
      `Enter at most ${MAX_PARTIES} parties.`,
    )
    .refine(
      (votes) => Object.keys(votes).every((party) => PartyCode.safeParse(party).data === party),
      'A party code is capital letters and digits, like ABC.',
    ),
  source: Source,
});
export type DeclaredEdit = z.infer<typeof DeclaredEdit>;

export const Votes = z.record(z.string(), z.number());
export type Votes = z.infer<typeof Votes>;

export const DeclaredEntry = z.object({
  version: z.number(),
  votes: Votes,
  source: z.string(),
  /** Null once the account is deleted. */
  officerName: z.string().nullable(),
  createdAt: Timestamp,
});
export type DeclaredEntry = z.infer<typeof DeclaredEntry>;

/** What stands as declared for a place. Until something is entered, it is empty and at version 0. */
export const Declared = DeclaredEntry.pick({ version: true, votes: true, source: true }).extend({
  /** The same as `unitId`. */
  id: z.string(),
  contestId: z.string(),
  contestName: z.string(),
  /** The ballot, and then any other party that our sheets or the declared figures name. */
  parties: z.array(z.string()),
  unitId: z.string(),
  unit: UnitRef,
  isWholeSeat: z.boolean(),
  /** Every entry, the one that stands first. */
  entries: z.array(DeclaredEntry),
});
export type Declared = z.infer<typeof Declared>;

/** `shortfalls` has only the parties to which our verified sheets already give more than `votes`. */
export const DeclaredComparison = z.object({ votes: Votes, shortfalls: Votes });
export type DeclaredComparison = z.infer<typeof DeclaredComparison>;

export const ShortfallsQuery = PageQuery.extend({
  contestId: Id.optional(),
  pollDate: PollDate.optional(),
  unitId: Id.optional(),
});
export type ShortfallsQuery = z.infer<typeof ShortfallsQuery>;

export const Shortfall = z.object({
  /** Its rank in the list, from 1 for the largest. */
  id: z.string(),
  contestId: z.string(),
  contestName: z.string(),
  unit: UnitRef,
  isWholeSeat: z.boolean(),
  party: z.string(),
  inOurSheets: z.number(),
  declared: z.number(),
  shortfall: z.number(),
});
export type Shortfall = z.infer<typeof Shortfall>;

export const DeclaredImportFields = Repeatable.extend({
  mode: z.enum(['preview', 'save'], 'Send mode as preview or save.'),
  /** For the rows that give none of their own. */
  source: SourceText.default(''),
});
export type DeclaredImportFields = z.infer<typeof DeclaredImportFields>;

export const ImportedRow = z.object({
  row: z.number(),
  unit: UnitRef,
  isWholeSeat: z.boolean(),
  /** What the file calls the place, if the register does not. Its code may then be wrong. */
  otherName: z.string().nullable(),
  votes: Votes,
  change: z.enum(['added', 'corrected', 'unchanged']),
});
export type ImportedRow = z.infer<typeof ImportedRow>;

export const DeclaredImport = z.object({
  added: z.number(),
  corrected: z.number(),
  unchanged: z.number(),
  /** The first few, beginning with those that have an `otherName`. */
  rows: z.array(ImportedRow),
  partiesOffBallot: z.array(z.string()),
  unreadColumns: z.array(z.string()),
  /** Some rows have no source of their own. */
  needsSource: z.boolean(),
});
export type DeclaredImport = z.infer<typeof DeclaredImport>;
