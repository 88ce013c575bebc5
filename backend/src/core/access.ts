import { isInScope, type Role } from '@townbell/contract/accounts';
import { type UnitRef } from '@townbell/contract/units';
import { forbidden } from './errors.ts';

/** The signed-in user, read afresh for each request. */
export interface Actor {
  id: string;
  sessionId: string;
  role: Role;
  scopeUnit: { code: string } | null;
  /** Ids from the nation down to the home unit. The nation alone until one is picked. */
  homePath: string[];
}

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor;
  }
  interface FastifyContextConfig {
    /** Who may call the route. Without it, any signed-in user. */
    access?: 'public' | readonly Role[];
  }
}

export function mustBeInScope(actor: Actor, unit: UnitRef): void {
  if (!isInScope(actor, unit)) throw forbidden('That is outside the area you coordinate.');
}

/** True for the actor's home unit and its ancestors. */
export const livesIn = (actor: Actor, unitId: string): boolean => actor.homePath.includes(unitId);
