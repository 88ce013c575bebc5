import { NATION } from '@townbell/contract/units';
import { DEMO_LGA, DEMO_STATE, DEMO_WARD } from '../sample-register.ts';

interface PastArticle {
  daysAgo: number;
  /** The officer's official word to the nation, or the coordinator's story, with a photo, for less. */
  area: string;
  title: string;
  body: string;
  pinned?: boolean;
}

export const ARTICLES: PastArticle[] = [
  {
    daysAgo: 88.7,
    area: NATION.code,
    title: 'Welcome to the movement',
    body: 'We are neighbours who want public life to work. Begin with the training, then take a task near home.',
  },
  {
    daysAgo: 75.4,
    area: NATION.code,
    title: 'Our promise: no party, no gifts',
    body: 'Support whom you like. While you act for the movement, favour nobody and accept nothing.',
  },
  {
    daysAgo: 63.3,
    area: DEMO_STATE,
    title: 'What Lagos told us at the door',
    body: 'Drains came first, then street lights, then the wait at the clinic. We will take all three to the councils.',
  },
  {
    daysAgo: 47.8,
    area: NATION.code,
    title: 'We now have members in every state',
    body: 'Thank you. Five states still have no coordinator, so tell us if you know the right person.',
  },
  {
    daysAgo: 36.2,
    area: DEMO_WARD,
    title: 'The lights are back on Station Road',
    body: 'We gave the council our survey, and within a month it had mended seven of the nine.',
  },
  {
    daysAgo: 26.6,
    area: NATION.code,
    title: 'Where your donations go',
    body: 'They pay for three things:\n\n- Printing voter guides\n- Hiring halls\n- Airtime for observers',
  },
  {
    daysAgo: 13.5,
    area: NATION.code,
    title: 'A practice election in two weeks',
    body: 'We will rehearse the whole day, with **made-up parties**. Choose your polling unit under Election monitoring.',
  },
  {
    daysAgo: 8.7,
    area: NATION.code,
    title: 'How to check your polling unit',
    body: "Its code is on your voter's card. Visit it once before polling day.",
  },
  {
    daysAgo: 4.3,
    area: DEMO_LGA,
    title: 'Forty volunteers cleared the market drains',
    body: 'It took one morning. The traders brought water and cheered.',
  },
  {
    daysAgo: 2.8,
    area: NATION.code,
    title: 'Observer briefing this week',
    body: 'Every observer should attend **one** briefing.\n\n## Bring\n\n- A charged phone\n- A pen and a notebook',
    pinned: true,
  },
];
