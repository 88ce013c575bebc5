import { COORDINATING_ROLES } from '@townbell/contract/accounts';
import { IdParams, pageOf, SearchQuery } from '@townbell/contract/common';
import {
  Attendee,
  CheckIn,
  CheckInCode,
  CivicEvent,
  EventEdit,
  EventsQuery,
  ListedEvent,
  MyEventsQuery,
  NewEvent,
  Rsvp,
  RsvpChoice,
  Turnout,
} from '@townbell/contract/events';
import { OptionalBody } from '@townbell/contract/writes';
import type { App } from '../../core/domain.ts';
import { wholeList } from '../../core/paging.ts';
import { timingOf } from '../../core/queued.ts';
import type { Services } from '../../core/services.ts';
import { answerEvent, readAttendees, readEvents, readTurnout } from './attendance.ts';
import { checkIn, checkInByHand } from './check-in.ts';
import { listGoing } from './queries.ts';
import {
  cancelEvent,
  createEvent,
  editEvent,
  readCheckInCode,
  readEvent,
  renewCheckInCode,
} from './service.ts';
import { undoCheckIn } from './undo-check-in.ts';

/** More than a phone can hold reminders for. */
const MOST_GOING_LISTED = 50;

function memberRoutes(app: App, services: Services): void {
  const { db, now } = services;

  app.get(
    '/events',
    { schema: { querystring: EventsQuery, response: { 200: pageOf(ListedEvent) } } },
    ({ actor, query }) => readEvents(services, actor, query),
  );

  app.get(
    '/me/events',
    { schema: { querystring: MyEventsQuery, response: { 200: pageOf(CivicEvent) } } },
    async ({ actor, query }) =>
      wholeList(await listGoing(db, actor.id, now(), MOST_GOING_LISTED, query.withCancelled)),
  );

  app.get(
    '/events/:id',
    { schema: { params: IdParams, response: { 200: CivicEvent } } },
    ({ actor, params }) => readEvent(db, actor, params.id),
  );

  app.put(
    '/events/:id/rsvp',
    { schema: { params: IdParams, body: RsvpChoice, response: { 200: Rsvp } } },
    (request) =>
      answerEvent(
        services,
        request.actor,
        request.params.id,
        request.body,
        timingOf(request, now()),
      ),
  );

  app.post(
    '/events/:id/checkin',
    { schema: { params: IdParams, body: CheckIn, response: { 200: Rsvp } } },
    (request) =>
      checkIn(services, request.actor, request.params.id, request.body, timingOf(request, now())),
  );
}

function coordinatorRoutes(app: App, services: Services): void {
  const config = { access: COORDINATING_ROLES };

  app.post(
    '/events',
    { config, schema: { body: NewEvent, response: { 200: CivicEvent } } },
    ({ actor, body }) => createEvent(services, actor, body),
  );

  app.put(
    '/events/:id',
    { config, schema: { params: IdParams, body: EventEdit, response: { 200: CivicEvent } } },
    ({ actor, params, body }) => editEvent(services, actor, params.id, body),
  );

  app.post(
    '/events/:id/cancel',
    { config, schema: { params: IdParams, response: { 200: CivicEvent } } },
    ({ actor, params }) => cancelEvent(services, actor, params.id),
  );

  app.get(
    '/events/:id/checkin-code',
    { config, schema: { params: IdParams, response: { 200: CheckInCode } } },
    ({ actor, params }) => readCheckInCode(services.db, actor, params.id),
  );

  app.post(
    '/events/:id/checkin-code',
    { config, schema: { params: IdParams, body: OptionalBody, response: { 200: CheckInCode } } },
    ({ actor, params, body }) => renewCheckInCode(services, actor, params.id, body?.clientId),
  );

  app.get(
    '/events/:id/attendees',
    {
      config,
      schema: { params: IdParams, querystring: SearchQuery, response: { 200: pageOf(Attendee) } },
    },
    ({ actor, params, query }) => readAttendees(services, actor, params.id, query),
  );

  app.get(
    '/events/:id/turnout',
    { config, schema: { params: IdParams, response: { 200: Turnout } } },
    ({ actor, params }) => readTurnout(services, actor, params.id),
  );

  app.post(
    '/rsvps/:id/undo-checkin',
    { config, schema: { params: IdParams, body: OptionalBody, response: { 200: Rsvp } } },
    ({ actor, params, body }) => undoCheckIn(services, actor, params.id, body?.clientId),
  );

  app.post(
    '/rsvps/:id/checkin',
    { config, schema: { params: IdParams, body: OptionalBody, response: { 200: Rsvp } } },
    (request) =>
      checkInByHand(
        services,
        request.actor,
        request.params.id,
        request.body?.clientId,
        timingOf(request, services.now()),
      ),
  );
}

export function routes(app: App, services: Services): void {
  memberRoutes(app, services);
  coordinatorRoutes(app, services);
}
