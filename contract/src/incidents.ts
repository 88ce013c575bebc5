import { z } from 'zod';
import {
  chosenId,
  ClientId,
  Latitude,
  Longitude,
  optionalText,
  text,
  wholeNumber,
} from './common.ts';
import { Figures } from './figures.ts';
import { FeedQuery, IncidentType, OfficerView, ReportBase, Severity } from './reports.ts';
import { UnitRef } from './units.ts';

export const MAX_INCIDENT_PHOTOS = 5;

export const CIVIC_CATEGORIES = [
  'Roads',
  'Flooding',
  'Water',
  'Electricity',
  'Waste',
  'Health',
  'Schools',
  'Safety',
  'Other',
];

export const LOCATION_ADVICE = 'Add your location or type an address.';

export const IncidentDetails = z.object({
  clientId: ClientId,
  unitId: chosenId('Choose where it happened.'),
  description: text('a description', 4000),
  photoCount: wholeNumber(0, MAX_INCIDENT_PHOTOS).default(0),
  lat: Latitude.nullish(),
  lng: Longitude.nullish(),
  addressText: optionalText('an address', 300).nullish(),
});

export const NewElectionIncident = IncidentDetails.extend({
  kind: z.literal('election'),
  type: IncidentType,
  severity: Severity,
  /** From a result sheet that does not add up. They never enter a tally. */
  figures: Figures.optional(),
  /** The contest whose sheet that is. */
  contestId: chosenId('Choose a contest.').optional(),
});
export type NewElectionIncident = z.infer<typeof NewElectionIncident>;

export const NewCivicIncident = IncidentDetails.extend({
  kind: z.literal('civic'),
  category: text('a category', 60),
});
export type NewCivicIncident = z.infer<typeof NewCivicIncident>;

export const NewIncident = z
  .discriminatedUnion('kind', [NewElectionIncident, NewCivicIncident])
  .refine(({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'), {
    path: ['lng'],
    error: 'Give both coordinates or neither.',
  })
  .refine(
    ({ kind, lat, addressText }) => kind === 'election' || typeof lat === 'number' || addressText,
    { path: ['addressText'], error: LOCATION_ADVICE },
  );
export type NewIncident = z.infer<typeof NewIncident>;

export const Incident = ReportBase.extend({
  ...OfficerView.shape,
  kind: z.enum(['election', 'civic']),
  unitId: z.string(),
  unit: UnitRef,
  type: IncidentType.nullable(),
  severity: Severity.nullable(),
  category: z.string().nullable(),
  description: z.string(),
  figures: Figures.nullable(),
  contestId: z.string().nullable(),
  contestName: z.string().nullable(),
  /** How many photos to expect. `photoUrls` holds those that have arrived. */
  photoCount: z.number(),
  photoUrls: z.array(z.string()),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  addressText: z.string().nullable(),
});
export type Incident = z.infer<typeof Incident>;

export const IncidentsQuery = FeedQuery.extend({
  kind: Incident.shape.kind.optional(),
  type: IncidentType.optional(),
});
export type IncidentsQuery = z.infer<typeof IncidentsQuery>;
