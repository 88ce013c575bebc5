import type { Dice } from '../history/dice.ts';
import type { Observer } from './observers.ts';
import { planStatus, type IncidentWords, type PlannedIncident } from './report.ts';

const seen = (
  type: IncidentWords['type'],
  severity: IncidentWords['severity'],
  description: string,
): IncidentWords => ({ type, severity, description });

/** The commonest first. */
const INCIDENTS = [
  seen('materialsLate', 'low', 'The officials came late. The queue stayed calm.'),
  seen('materialsLate', 'medium', 'The ballot papers came hours late, and many people went home.'),
  seen('voteBuying', 'medium', 'Voters show their ballots to a man, who writes down their names.'),
  seen('other', 'low', 'The cubicle faces the queue, so people can see inside.'),
  seen('voteBuying', 'low', 'Bags of rice are being shared from a bus across the road.'),
  seen('intimidation', 'medium', 'Party agents are standing over voters as they thumbprint.'),
  seen('other', 'medium', 'The BVAS has stopped reading fingerprints.'),
  seen('intimidation', 'high', 'Men with sticks have told the observers to leave.'),
  seen('violence', 'high', 'A fight broke out and a ballot box was overturned. We have left.'),
];

/** What one state's observers have seen go wrong. Some states are much calmer than others. */
export function planIncidents(observers: Observer[], dice: Dice): PlannedIncident[] {
  const unrest = dice.between(0.05, 0.3);
  return observers
    .filter(({ answers }) => answers.arrived && dice.chance(unrest))
    .map(({ member, unit }) => {
      const words = dice.pickUnevenly(INCIDENTS);
      const daysAgo =
        words.type === 'materialsLate' ? dice.between(0.6, 0.9) : dice.between(0, 0.8);
      // Officers take the worst first, so some of the lesser ones are still waiting.
      const isPassedOver = words.severity !== 'high' && dice.chance(0.15);
      const status = isPassedOver ? 'pending' : planStatus(daysAgo, dice);
      return { kind: 'incident', member, unit, words, daysAgo, status };
    });
}
