import { PASSWORD } from './users.ts';
import { world } from './world.ts';

/** Ids in `fixtures/0.1.0`, whose README says what each record is. */
export const RELEASED = {
  verifiedResult: '1',
  resultWithZero: '3',
  rejectedResult: '5',
  resultWithQueuedReview: '6',
  incident: '12',
  irregularSheet: '14',
  group: '1',
};

/** Signs in as the fixture's admin, officer, coordinator, observer, volunteer or neighbour. */
export const releasedUser = (name) =>
  world().signIn({ email: `${name}@example.com`, password: PASSWORD });
