// What other domains may ask of this one.
export { mustBelongToContest } from './contests/ballot.ts';
export { listContestsAt } from './units/queries.ts';
export { changeUnit, setNotHeld } from './units/service.ts';
