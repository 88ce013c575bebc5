import { z } from 'zod';
import { Role } from './accounts.ts';
import { Id, SearchQuery } from './common.ts';
import { UnitRef } from './units.ts';

/** How long a user is new after joining, and active after taking part. */
export const RECENT_DAYS = 30;

/** One user as another sees them: first name and initial, and no phone, unless they have agreed. */
export const ContactCard = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
});
export type ContactCard = z.infer<typeof ContactCard>;

export const PeopleFilter = z.enum(['new', 'untrained', 'inactive']);
export type PeopleFilter = z.infer<typeof PeopleFilter>;

export const PeopleQuery = SearchQuery.extend({
  unitId: Id.optional(),
  filter: PeopleFilter.optional(),
});
export type PeopleQuery = z.infer<typeof PeopleQuery>;

export const Person = ContactCard.extend({
  /** Null unless they have agreed. */
  homeUnit: UnitRef.nullable(),
  /** The area that they coordinate. */
  scopeUnit: UnitRef.nullable(),
  /** For admins alone: coordinators are not told who the officers are. */
  role: Role.optional(),
  isNew: z.boolean(),
  isActive: z.boolean(),
  modulesDone: z.number(),
  modulesInAll: z.number(),
});
export type Person = z.infer<typeof Person>;

export const Coordinator = ContactCard.extend({ scopeUnit: UnitRef });
export type Coordinator = z.infer<typeof Coordinator>;
