import { scopeOf } from '@townbell/contract/accounts';
import { CODE_LENGTH, NATION, type UnitRef } from '@townbell/contract/units';
import { type Actor } from './access.ts';

/** A set of sockets that a live event can be sent to. */
export type Audience =
  | 'groupLeaders'
  | 'coordinators'
  | 'officers'
  | 'admins'
  | `user:${string}`
  | `session:${string}`
  /** Those who live in or below the unit with this id. */
  | `residents:${string}`
  /** Those whose scope is the unit with this code. An admin's is the nation. */
  | `scope:${string}`;

/** The audiences that a user's socket belongs to. */
export function audiencesOf(actor: Actor): Audience[] {
  const audiences: Audience[] = [`user:${actor.id}`, `session:${actor.sessionId}`];
  for (const unitId of actor.homePath) audiences.push(`residents:${unitId}`);
  if (actor.role !== 'volunteer') audiences.push(`${actor.role}s`);
  const scopeCode = scopeOf(actor)?.code;
  if (scopeCode !== undefined) audiences.push(`scope:${scopeCode}`);
  return audiences;
}

/** Those who coordinate the unit's ward, LGA or state, and admins. */
export const coordinatorsOf = ({ code }: Pick<UnitRef, 'code'>): Audience[] => [
  `scope:${code.slice(0, CODE_LENGTH.ward)}`,
  `scope:${code.slice(0, CODE_LENGTH.lga)}`,
  `scope:${code.slice(0, CODE_LENGTH.state)}`,
  `scope:${NATION.code}`,
];
