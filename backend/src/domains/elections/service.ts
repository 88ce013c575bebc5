// What other domains may ask of this one.
export { mustBelongToContest } from './contests/ballot.ts';
export { changeUnit } from './units/service.ts';
