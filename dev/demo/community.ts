import { randomUUID } from 'node:crypto';
import type { CivicEvent, NewEvent, Rsvp } from '@townbell/contract/events';
import type { GroupCategory, SupportGroup } from '@townbell/contract/groups';
import type { Article, ArticleDetails } from '@townbell/contract/news';
import { ok, type SignedInCaller } from '../server/caller.ts';
import { daysAhead, nth, type Cast } from './cast.ts';
import { attachScenes } from './pictures.ts';
import { DEMO_WARD } from './sample-register.ts';

const EVENTS: (Pick<NewEvent, 'title' | 'type' | 'venue'> & { area: string; days: number })[] = [
  {
    title: 'Ward town hall',
    type: 'townHall',
    venue: 'Community centre',
    area: DEMO_WARD,
    days: 2,
  },
  { title: 'Peaceful vote rally', type: 'rally', venue: 'Township stadium', area: '24', days: 9 },
  {
    title: 'Voter card help desk',
    type: 'civic',
    venue: 'Council secretariat',
    area: '24/11',
    days: 0,
  },
];

const ARTICLES: ArticleDetails[] = [
  {
    title: 'Observer briefing this week',
    official: true,
    pinned: true,
    body: 'Every observer should attend **one** briefing.\n\n## Bring\n\n- A charged phone\n- A pen and a notebook',
  },
  {
    title: 'Forty volunteers cleared the market drains',
    official: false,
    pinned: false,
    body: 'It took one morning. The traders brought water and cheered.',
  },
  {
    title: 'How to check your polling unit',
    official: true,
    pinned: false,
    body: "Its code is on your voter's card. Visit it once before polling day.",
  },
];

export async function seedEvents({ coordinator, volunteer, neighbours }: Cast): Promise<void> {
  for (const { area, days, ...details } of EVENTS) {
    // Today's runs for a week, so that check-in can be tried at once.
    const times =
      days === 0
        ? { startsAt: new Date().toISOString(), endsAt: daysAhead(7, 17) }
        : { startsAt: daysAhead(days, 10), endsAt: daysAhead(days, 13) };
    const unit = {
      unitId: (await coordinator.unit(area)).id,
      lat: 6.6018 + days * 0.0054,
      lng: 3.3515,
    };
    const { id } = await ok(
      coordinator.post<CivicEvent>('/events', {
        clientId: randomUUID(),
        description: 'Everyone is welcome. Bring your voter card, and a neighbour.',
        ...details,
        ...times,
        ...unit,
      }),
    );
    const going = area === DEMO_WARD ? [volunteer, ...neighbours] : neighbours;
    for (const [index, user] of going.entries()) {
      const rsvp = await ok(user.put<Rsvp>(`/events/${id}/rsvp`, { status: 'going' }));
      if (days === 0 && index < 2) await ok(coordinator.post(`/rsvps/${rsvp.id}/checkin`));
    }
  }
}

export async function seedNews({ officer }: Cast): Promise<void> {
  for (const article of ARTICLES) {
    const { id } = await ok(officer.post<Article>('/news', { clientId: randomUUID(), ...article }));
    await attachScenes(officer, 'news', id, article.official ? 0 : 1);
  }
}

async function apply(
  leader: SignedInCaller,
  name: string,
  category: GroupCategory,
): Promise<SupportGroup> {
  const group = await ok(
    leader.post<SupportGroup>('/groups', {
      clientId: randomUUID(),
      name,
      category,
      unitId: (await leader.unit(DEMO_WARD)).id,
      leaderName: leader.user.fullName,
      leaderPhone: leader.user.phone,
      memberCount: 64,
      description:
        'We meet on the first Saturday of each month, and help one another collect voter cards.',
      documentCount: 1,
    }),
  );
  await attachScenes(leader, 'group', group.id, 1);
  return group;
}

export async function seedGroups({ groupLeader, admin, neighbours }: Cast): Promise<void> {
  const rejected = await apply(groupLeader, 'Sample Food Bank', 'humanitarian');
  await ok(
    admin.post(`/groups/${rejected.id}/review`, {
      status: 'rejected',
      reason: 'Please add a clearer copy of your certificate.',
    }),
  );

  const { id, ...guild } = await apply(groupLeader, 'Sample Tailors Guild', 'artisan');
  await ok(admin.post(`/groups/${id}/review`, { status: 'approved' }));
  const renamed = { ...guild, name: 'Sample Tailors and Weavers Guild', sharesPhone: true };
  await ok(groupLeader.put(`/groups/${id}/details`, renamed));
  for (const [index, fullName] of ['Bísí Àjàyí', 'Emeka Obi', 'Rukayat Lawal'].entries()) {
    await ok(
      groupLeader.post(`/groups/${id}/members`, { fullName, phone: `+234800000900${index}` }),
    );
  }

  await apply(nth(neighbours, 0), 'Sample Nurses Forum', 'professional');
}
