import { z } from 'zod';
import { chosenId, ClientId, instant, optionalText, PageQuery, text, Timestamp } from './common.ts';
import {
  formatDistance,
  isInNigeria,
  metresBetween,
  NOT_IN_NIGERIA,
  Position,
} from './positions.ts';
import { MINUTE } from './time.ts';
import { UnitRef } from './units.ts';
import { Repeatable, Versioned } from './writes.ts';

export const EVENT_POINTS = 10;
export const CHECK_IN_CODE_LENGTH = 6;
const CHECK_IN_METRES = 300;

export const END_HAS_PASSED = 'Choose an end that is still to come.';

/** Whoever made an event holds its code, so earns nothing from it. */
export const pointsForCheckIn = (event: CivicEvent, userId: string): number =>
  event.createdBy === userId ? 0 : event.points;

export const checkInOpensAt = ({ startsAt }: { startsAt: string }): Date =>
  new Date(Date.parse(startsAt) - 30 * MINUTE);

export const EventType = z.enum(['rally', 'townHall', 'civic'], 'Choose a type of event.');
export type EventType = z.infer<typeof EventType>;

export const EventFields = z.object({
  title: text('a title', 120),
  type: EventType,
  startsAt: instant('Choose when it starts.'),
  endsAt: instant('Choose when it ends.'),
  venue: text('a venue', 200),
  /** An edit that leaves it out keeps the one that is there. */
  description: optionalText('a description', 1000).optional(),
});

export function requireEndAfterStart(
  { startsAt, endsAt }: z.infer<typeof EventFields>,
  context: z.RefinementCtx,
): void {
  if (Date.parse(endsAt) <= Date.parse(startsAt))
    context.addIssue({
      code: 'custom',
      path: ['endsAt'],
      message: 'The end must come after the start.',
    });
}

export const EventDetails = EventFields.extend(Position.shape)
  .superRefine(requireEndAfterStart)
  .refine(isInNigeria, { path: ['lat'], error: NOT_IN_NIGERIA });
export type EventDetails = z.infer<typeof EventDetails>;

export const EventEdit = EventDetails.safeExtend(Versioned.shape);
export type EventEdit = z.infer<typeof EventEdit>;

export const NewEvent = EventDetails.safeExtend({
  clientId: ClientId,
  unitId: chosenId('Choose an area.'),
});
export type NewEvent = z.infer<typeof NewEvent>;

export const EventsQuery = PageQuery.extend({
  /**
   * `nearby`: the home unit and above. `managed`: a coordinator's scope and below, with events
   * that ended in the last six hours. `all`: what is still to come in both.
   * `soon`: up to ten in a coordinator's scope that are on or start within a day, their own first.
   * `past`: those that have ended, nearby or answered, latest first.
   * `managedPast`: those in a coordinator's scope that have ended or were cancelled, latest first.
   */
  view: z.enum(['all', 'nearby', 'managed', 'soon', 'past', 'managedPast']).default('all'),
});
export type EventsQuery = z.infer<typeof EventsQuery>;

export const MyEventsQuery = z.object({
  /** Also list the cancelled events that the user was going to. */
  withCancelled: z.stringbool('withCancelled is true or false.').default(false),
});

const RsvpStatus = z.enum(['going', 'cancelled', 'checkedIn']);

/** The check-in code is not here: it has a route of its own, for coordinators. */
export const CivicEvent = z.object({
  id: z.string(),
  unitId: z.string(),
  unit: UnitRef,
  title: z.string(),
  type: EventType,
  startsAt: Timestamp,
  endsAt: Timestamp,
  venue: z.string(),
  /** Empty when there is none. */
  description: z.string(),
  lat: z.number(),
  lng: z.number(),
  points: z.number(),
  createdBy: z.string().nullable(),
  cancelledAt: Timestamp.nullable(),
  version: z.number(),
  myStatus: RsvpStatus.nullable(),
  /** Its time or place changed after the reader said that they were going. */
  hasMoved: z.boolean(),
});
export type CivicEvent = z.infer<typeof CivicEvent>;

/** `rsvps` counts all on the attendance list, including those who checked in with no RSVP first. */
export const Turnout = z.object({ rsvps: z.number(), checkedIn: z.number() });
export type Turnout = z.infer<typeof Turnout>;

/** Only the two managed views have `turnout`. */
export const ListedEvent = CivicEvent.extend({ turnout: Turnout.optional() });
export type ListedEvent = z.infer<typeof ListedEvent>;

export const RsvpChoice = Repeatable.extend({
  status: RsvpStatus.exclude(['checkedIn']),
  /** Whether the phone may show reminders. It sets them itself, so this is only a record. */
  reminderSet: z.boolean().default(false),
});
export type RsvpChoice = z.infer<typeof RsvpChoice>;

export const Rsvp = z.object({
  id: z.string(),
  eventId: z.string(),
  userId: z.string(),
  status: RsvpStatus,
  reminderSet: z.boolean(),
  checkedInAt: Timestamp.nullable(),
  /** Checked in during the event, but the news reached us after its end or a change of code. */
  arrivedLate: z.boolean(),
  /** The phone's clock jumped, or put the check-in outside the event's hours. */
  timeIsDoubtful: z.boolean(),
  /** A coordinator made the check-in, and can undo it. */
  byHand: z.boolean(),
});
export type Rsvp = z.infer<typeof Rsvp>;

export const Attendee = Rsvp.omit({ eventId: true, userId: true, reminderSet: true }).extend({
  fullName: z.string(),
  /** The name of their home ward. With the month, it tells namesakes apart. */
  ward: z.string().nullable(),
  /** Such as `2026-03`. */
  joinedMonth: z.string(),
});
export type Attendee = z.infer<typeof Attendee>;

export const CheckInCode = z.object({ code: text('the code', 200) });
export type CheckInCode = z.infer<typeof CheckInCode>;

export const CheckInFix = Position.extend({
  /** In metres. */
  accuracy: z.number().min(0).optional(),
  /** Android's hint that the position is faked. Its absence proves nothing. */
  mocked: z.boolean().optional(),
});
export type CheckInFix = z.infer<typeof CheckInFix>;

/** A position that may be further off than this says too little about a 300 m circle. */
const ROUGHEST_METRES = 150;

/** Why a position does not show that a user is at an event. The phone asks too, before it queues one. */
export function presenceFault(
  event: Position,
  fix: CheckInFix,
): { code: string; message: string } | undefined {
  if (fix.mocked)
    return {
      code: 'mockedLocation',
      message: 'Your phone is using a mock location. Scan the QR code instead.',
    };
  if ((fix.accuracy ?? 0) > ROUGHEST_METRES)
    return {
      code: 'tooRough',
      message: 'Your location is too rough to use. Scan the QR code instead.',
    };
  const distance = metresBetween(event, fix);
  if (distance <= CHECK_IN_METRES) return undefined;
  return {
    code: 'tooFar',
    message: `You are ${formatDistance(distance)} away. Come within ${CHECK_IN_METRES} m, or scan the QR code.`,
  };
}

export const CheckIn = z.union(
  [CheckInCode, CheckInFix],
  'Send the check-in code, or your lat and lng.',
);
export type CheckIn = z.infer<typeof CheckIn>;
