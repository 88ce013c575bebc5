import { randomUUID } from 'node:crypto';
import type { CivicEvent } from '@townbell/contract/events';
import type { Article } from '@townbell/contract/news';
import { ok } from '../server/caller.ts';
import { daysAhead, type Cast } from './cast.ts';
import { DEMO_WARD } from './sample-register.ts';

/** An urgent announcement that the neighbours have read, and an event that the volunteer has lost. */
export async function seedNotices({ coordinator, volunteer, neighbours }: Cast): Promise<void> {
  const unitId = (await coordinator.unit(DEMO_WARD)).id;

  const article = await ok(
    coordinator.post<Article>('/news', {
      clientId: randomUUID(),
      unitId,
      priority: 'urgent',
      title: 'Meet at the secretariat at 7',
      body: 'The voter guides have come. Bring a bag, and wear something plain.',
    }),
  );
  for (const reader of neighbours) await ok(reader.post(`/news/${article.id}/read`));

  const event = await ok(
    coordinator.post<CivicEvent>('/events', {
      clientId: randomUUID(),
      unitId,
      title: 'Youth forum',
      type: 'townHall',
      venue: 'Grammar school hall',
      startsAt: daysAhead(12, 15),
      endsAt: daysAhead(12, 17),
      lat: 6.6051,
      lng: 3.3492,
    }),
  );
  await ok(volunteer.put(`/events/${event.id}/rsvp`, { status: 'going' }));
  await ok(coordinator.post(`/events/${event.id}/cancel`));
}
