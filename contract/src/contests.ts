import { z } from 'zod';
import { Id, text } from './common.ts';
import { MAX_PARTIES, PartyCode } from './figures.ts';
import { isWithin, UnitRef } from './places.ts';

/** A starting list for a new contest: the parties registered with INEC in January 2027. */
export const REGISTERED_PARTIES =
  'A, AA, AAC, ADC, ADP, APC, APGA, APM, APP, BP, DLA, LP, NDC, NDP, NNPP, NRM, PDP, PRP, SDP, YP, YPP, ZLP';

export const ContestDetails = z.object({
  name: text('a name', 100),
  pollDate: z.iso
    .date('Choose the day of the poll.')
    .startsWith('20', 'Choose the day of the poll.'),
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

export const ContestsQuery = z.object({ status: ContestStatus.optional() });
export const ContestStatusChange = z.object({ status: ContestStatus });

export const Contest = z.object({
  id: z.string(),
  name: z.string(),
  pollDate: z.string(),
  unitIds: z.array(z.string()),
  units: z.array(UnitRef),
  parties: z.array(z.string()),
  status: ContestStatus,
});
export type Contest = z.infer<typeof Contest>;

export const covers = ({ units }: Pick<Contest, 'units'>, unit: Pick<UnitRef, 'code'>): boolean =>
  units.some((area) => isWithin(unit, area));
