import { PASSWORD } from './users.ts';
import { world } from './world.ts';

/** Ids in `fixtures/0.1.0`, whose README says what each record is. */
export const RELEASED = {
  governor: '1',
  president: '2',
  council: '3',
  verifiedResult: '1',
  agreeingResult: '2',
  resultWithZero: '3',
  differingResult: '4',
  rejectedResult: '5',
  resultWithQueuedReview: '6',
  resultWithoutSheet: '11',
  incident: '12',
  civicReport: '13',
  irregularSheet: '14',
  group: '1',
};

/** Signs in as the fixture's admin, officer, coordinator, observer, volunteer or neighbour. */
export const releasedUser = (name) =>
  world().signIn({ email: `${name}@example.com`, password: PASSWORD });
