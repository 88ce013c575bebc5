import { randomUUID } from 'node:crypto';
import { makeCode } from '@townbell/backend/core/codes';
import { CHECK_IN_CODE_LENGTH, EVENT_POINTS, type NewEvent } from '@townbell/contract/events';
import { nth } from '../cast.ts';
import { DEMO_WARD } from '../sample-register.ts';
import type { Dice } from './dice.ts';
import { chaptersOf, type Chapter, type Movement } from './movement.ts';
import { insertInOrder, insertRows } from './rows.ts';
import { stateOf } from './states.ts';

const DAYS_OF_NOTICE = 8;

type Kind = Pick<NewEvent, 'title' | 'type' | 'venue'>;

const KINDS: Kind[] = [
  { title: 'Meet your councillor', type: 'townHall', venue: 'Council hall' },
  { title: 'Questions on the local budget', type: 'townHall', venue: 'Public library' },
  { title: 'Traders’ town hall', type: 'townHall', venue: 'Main market square' },
  { title: 'Walk for a peaceful vote', type: 'rally', venue: 'Post office roundabout' },
  { title: 'First-time voters’ rally', type: 'rally', venue: 'Polytechnic field' },
  { title: 'Welcome for new members', type: 'civic', venue: 'Youth centre' },
  { title: 'Observer training day', type: 'civic', venue: 'Central primary school' },
  { title: 'Know your rights clinic', type: 'civic', venue: 'Women’s development centre' },
];

interface PlannedEvent extends Kind {
  chapter: Chapter;
  /** When it was posted. */
  daysAgo: number;
  /** Whole days, and less than 0 if it is still to come. */
  heldDaysAgo: number;
}

/** A coordinator holds an event every two or three weeks. */
function planEvents(chapter: Chapter, dice: Dice): PlannedEvent[] {
  const kinds = dice.shuffled(KINDS);
  // The coming events that the logins see are scripted.
  const latest = DEMO_WARD.startsWith(chapter.area.code) ? DAYS_OF_NOTICE : 0;
  const events: PlannedEvent[] = [];
  for (let daysAgo = chapter.daysAgo - 2; daysAgo > latest; daysAgo -= dice.between(10, 20)) {
    const heldDaysAgo = Math.floor(daysAgo) - DAYS_OF_NOTICE;
    events.push({ ...nth(kinds, events.length), chapter, daysAgo, heldDaysAgo });
  }
  // Whether one of today's had begun would depend on the hour.
  return events.filter(({ heldDaysAgo }) => heldDaysAgo !== 0);
}

export async function addEvents(movement: Movement, dice: Dice): Promise<void> {
  const { services, calendar, journal } = movement;
  const planned = chaptersOf(movement).flatMap((chapter) => planEvents(chapter, dice));

  const events = await insertInOrder(services.db, 'events', planned, ({ chapter, ...event }) => ({
    unit_id: chapter.area.id,
    title: event.title,
    type: event.type,
    description: 'Everyone is welcome. Come early, and bring a neighbour.',
    starts_at: calendar.hourOn(event.heldDaysAgo, 14),
    ends_at: calendar.hourOn(event.heldDaysAgo, 17),
    venue: event.venue,
    lat: stateOf(chapter.area.code).lat + dice.between(-0.03, 0.03),
    lng: stateOf(chapter.area.code).lng + dice.between(-0.03, 0.03),
    checkin_code: makeCode(CHECK_IN_CODE_LENGTH),
    created_by: chapter.coordinator.id,
    client_id: randomUUID(),
  }));
  for (const { id, chapter, daysAgo } of events) {
    const actorId = chapter.coordinator.id;
    journal.audit.push({ actorId, action: 'event.create', subjectId: id, daysAgo });
  }

  await addGuests(movement, events, dice);
}

async function addGuests(
  { services, calendar, journal }: Movement,
  events: (PlannedEvent & { id: string })[],
  dice: Dice,
): Promise<void> {
  const rsvps = [];
  for (const { id: refId, title, chapter, heldDaysAgo } of events) {
    const guests = chapter.others.filter(
      ({ daysAgo, zeal }) => daysAgo > heldDaysAgo + 1 && dice.chance(zeal),
    );
    for (const { id: userId } of guests) {
      const came = heldDaysAgo > 0 && dice.chance(0.8);
      // Half-way through the waking day is 14:00, when the event begins.
      const daysAgo = heldDaysAgo + dice.between(0.45, 0.52);
      rsvps.push({
        event_id: refId,
        user_id: userId,
        status: came ? 'checkedIn' : 'going',
        checked_in_at: came ? calendar.moment(daysAgo) : null,
      });
      if (!came) continue;
      journal.awards.push({ userId, amount: EVENT_POINTS, reason: 'event', refId, title, daysAgo });
    }
  }
  await insertRows(services.db, 'rsvps', rsvps);
}
