import type { Person } from '@townbell/contract/people';
import type { UnitRef } from '@townbell/contract/units';
import { nameOf, placeWithin } from '../../format/units';
import { dotted } from '../../format/words';

function trainingOf({ modulesDone, modulesInAll }: Person): string {
  if (modulesDone === 0) return 'Not trained';
  return modulesDone === modulesInAll ? 'Trained' : `${modulesDone} of ${modulesInAll} modules`;
}

/** What stands under a name in that area's list: where they are, if known, and how they are doing. */
export function describePerson(person: Person, area: UnitRef): string {
  const { scopeUnit, homeUnit, isNew, isActive } = person;
  const where = scopeUnit
    ? `Coordinates ${nameOf(scopeUnit)}`
    : homeUnit && placeWithin(homeUnit, area);
  const progress = dotted(trainingOf(person), isNew && 'New', !isActive && 'Inactive');
  return where ? `${where}\n${progress}` : progress;
}
