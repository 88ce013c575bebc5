import { z } from 'zod';
import {
  chosenId,
  ClientId,
  Latitude,
  Longitude,
  optionalText,
  text,
  Timestamp,
  wholeNumber,
} from './common.ts';
import { Figures } from './figures.ts';
import { FeedQuery, IncidentType, OfficerView, ReportBase, Severity } from './reports.ts';
import { UnitRef } from './units.ts';
import { Repeatable } from './writes.ts';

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

export const WORDS_ADVICE = 'Enter a description, or add a photo.';

export const Description = optionalText('a description', 4000);

export const IncidentDetails = z.object({
  clientId: ClientId,
  unitId: chosenId('Choose where it happened.'),
  description: Description.default(''),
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
  .refine(({ description, photoCount }) => description || photoCount > 0, {
    path: ['description'],
    error: WORDS_ADVICE,
  })
  .refine(({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'), {
    path: ['lng'],
    error: 'Give both coordinates or neither.',
  })
  .refine(
    ({ kind, lat, addressText }) => kind === 'election' || typeof lat === 'number' || addressText,
    { path: ['addressText'], error: LOCATION_ADVICE },
  );
export type NewIncident = z.infer<typeof NewIncident>;

export const PassedTo = z.enum(
  ['police', 'inec', 'coordinator', 'lawyers'],
  'Choose who it was passed to.',
);
export type PassedTo = z.infer<typeof PassedTo>;

export const NoteText = optionalText('a note', 1000);

/** An officer's words on an incident, a record of who it was passed to, or both. */
export const NewNote = Repeatable.extend({
  text: NoteText.nullish(),
  passedTo: PassedTo.nullish(),
}).refine((note) => note.passedTo ?? note.text, { path: ['text'], error: 'Enter a note.' });
export type NewNote = z.infer<typeof NewNote>;

export const IncidentNote = z.object({
  id: z.string(),
  text: z.string().nullable(),
  passedTo: PassedTo.nullable(),
  /** Null once the account is deleted. */
  officerName: z.string().nullable(),
  createdAt: Timestamp,
});
export type IncidentNote = z.infer<typeof IncidentNote>;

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
  /** For officers only. */
  notes: z.array(IncidentNote).optional(),
});
export type Incident = z.infer<typeof Incident>;

export const IncidentsQuery = FeedQuery.extend({
  kind: Incident.shape.kind.optional(),
  type: IncidentType.optional(),
});
export type IncidentsQuery = z.infer<typeof IncidentsQuery>;

export const NextIncident = z.object({ incident: Incident.nullable(), waiting: z.number() });
export type NextIncident = z.infer<typeof NextIncident>;

/** The pending incidents of high severity that no officer holds, and when the first reached us. */
export const SeriousWaiting = z.object({ count: z.number(), oldestAt: Timestamp.nullable() });
export type SeriousWaiting = z.infer<typeof SeriousWaiting>;
