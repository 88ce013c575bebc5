import type { Person } from '@townbell/contract/people';
import { CODE_LENGTH, type UnitRef } from '@townbell/contract/units';
import { nameOf, readableName } from '../../format/units';
import { dotted } from '../../format/words';

function homeWithin({ code, trail: [ward = ''] }: UnitRef, area: UnitRef): string {
  const unit = `Unit ${code.slice(CODE_LENGTH.ward + 1)}`;
  return area.level === 'ward' ? unit : `${unit}, ${readableName(ward)}`;
}

function trainingOf({ modulesDone, modulesInAll }: Person): string {
  if (modulesDone === 0) return 'Not trained';
  return modulesDone === modulesInAll ? 'Trained' : `${modulesDone} of ${modulesInAll} modules`;
}

/** What stands under a name in that area's list: where they are, if known, and how they are doing. */
export function describePerson(person: Person, area: UnitRef): string {
  const { scopeUnit, homeUnit, isNew, isActive } = person;
  const where = scopeUnit
    ? `Coordinates ${nameOf(scopeUnit)}`
    : homeUnit && homeWithin(homeUnit, area);
  const progress = dotted(trainingOf(person), isNew && 'New', !isActive && 'Inactive');
  return where ? `${where}\n${progress}` : progress;
}
