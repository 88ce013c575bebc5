import type { Domain } from '../core/domain.ts';
import { accounts } from './accounts/index.ts';
import { administration } from './administration/index.ts';
import { areas } from './areas/index.ts';
import { auditLog } from './audit/index.ts';
import { auth } from './auth/index.ts';
import { badges } from './badges/index.ts';
import { donations } from './donations/index.ts';
import { elections } from './elections/index.ts';
import { events } from './events/index.ts';
import { feed } from './feed/index.ts';
import { groups } from './groups/index.ts';
import { home } from './home/index.ts';
import { incidents } from './incidents/index.ts';
import { inviting } from './inviting/index.ts';
import { leaderboard } from './leaderboard/index.ts';
import { media } from './media/index.ts';
import { news } from './news/index.ts';
import { notices } from './notices/index.ts';
import { officers } from './officers/index.ts';
import { overview } from './overview/index.ts';
import { people } from './people/index.ts';
import { points } from './points/index.ts';
import { postings } from './postings/index.ts';
import { privacy } from './privacy/index.ts';
import { sockets } from './sockets/index.ts';
import { tasks } from './tasks/index.ts';
import { training } from './training/index.ts';
import { units } from './units/index.ts';

export const DOMAINS: readonly Domain[] = [
  accounts,
  auth,
  home,
  leaderboard,
  media,
  units,
  points,
  sockets,
  tasks,
  elections,
  incidents,
  postings,
  feed,
  overview,
  officers,
  events,
  donations,
  training,
  news,
  badges,
  groups,
  administration,
  auditLog,
  // After incidents and elections: hiding their reports waits for any review that is under way.
  notices,
  privacy,
  areas,
  people,
  inviting,
];
