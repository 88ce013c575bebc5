import type { Incident, NextIncident } from '@townbell/contract/incidents';
import type { NextResult, Result } from '@townbell/contract/results';
import type { LineKind } from './line';

export const RESULT_LINE: LineKind<Result> = {
  topic: 'results',
  // The unit on screen, and the next, so that it is there at once.
  inHand: 2,
  growsOn: ['result.created', 'report.photo'],
  async askForNext(api, request) {
    const { result, waiting } = await api.send<NextResult>('post', '/results/next', request);
    return { report: result, waiting };
  },
  partsOf: ({ submissions }) => submissions ?? [],
  areReviewedTogether: (one, other) => one.contestId === other.contestId && one.puId === other.puId,
};

export const INCIDENT_LINE: LineKind<Incident> = {
  topic: 'incidents',
  // A second would wait unseen, and out of colleagues' reach, while its officer is on a call.
  inHand: 1,
  growsOn: ['incident.created'],
  async askForNext(api, request) {
    const { incident, waiting } = await api.send<NextIncident>('post', '/incidents/next', request);
    return { report: incident, waiting };
  },
  partsOf: ({ id, status }) => [{ id, needsReview: status === 'pending' }],
  areReviewedTogether: (one, other) => one.id === other.id,
};
