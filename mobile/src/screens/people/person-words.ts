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

/** The line under a name in that area's list: `Unit 004 · Trained`. */
export const describePerson = (person: Person, area: UnitRef): string =>
  dotted(
    person.scopeUnit && `Coordinates ${nameOf(person.scopeUnit)}`,
    person.homeUnit && homeWithin(person.homeUnit, area),
    trainingOf(person),
    person.isNew && 'New',
    !person.isActive && 'Inactive',
  );
