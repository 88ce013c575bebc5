import { matchesUnitSearch } from '@townbell/contract/names';
import type { Unit } from '@townbell/contract/units';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Read } from '../../api/reading';
import { nameOf } from '../../format/units';
import { dotted } from '../../format/words';
import { messageOf } from '../../network/api-error';
import { PencilIcon } from '../ui/icons';
import { Input } from '../ui/Input';
import { Notice } from '../ui/Notice';
import { RowCard } from '../ui/Row';
import { Selector } from '../ui/Selector';
import { Skeleton } from '../ui/Skeleton';
import { SystemList } from './SystemList';

const MATCHES_SHOWN = 6;

interface Props {
  label: string;
  places: Read<Unit[]>;
  chosen: Unit | undefined;
  onChoose: (unit: Unit | undefined) => void;
}

/** Names repeat within a ward, so a polling unit goes by its number too. */
const listedName = (unit: Unit): string =>
  dotted(unit.level === 'pu' && unit.code.slice(-3), nameOf(unit));

/** One step of the cascade: a list with a search until a place is chosen, and then that place. */
export function LevelPicker({ label, places, chosen, onChoose }: Props): ReactNode {
  const [search, setSearch] = useState('');

  function choose(unit: Unit | undefined): void {
    setSearch('');
    onChoose(unit);
  }

  if (chosen)
    return (
      <Selector
        label={label}
        value={listedName(chosen)}
        icon={PencilIcon}
        onPress={() => choose(undefined)}
      />
    );

  const units = places.data;
  if (!units) {
    if (!places.error) return <Skeleton cards={1} />;
    return (
      <Notice
        tone="caution"
        text={messageOf(places.error)}
        link={{ title: 'Retry', onPress: () => places.refetch() }}
      />
    );
  }

  const matches = units.filter((unit) =>
    matchesUnitSearch({ name: listedName(unit), code: unit.code }, search),
  );
  const showsEveryMatch = search !== '' && matches.length <= MATCHES_SHOWN;
  return (
    <View className="gap-2">
      <Input
        kind="search"
        label={label}
        placeholder="Search by name"
        value={search}
        onChangeText={setSearch}
        hint={matches.length === 0 ? 'Nothing here has that name. Try fewer letters.' : undefined}
      />
      {search !== '' &&
        matches
          .slice(0, MATCHES_SHOWN)
          .map((unit) => (
            <RowCard key={unit.id} title={listedName(unit)} onPress={() => choose(unit)} />
          ))}
      {!showsEveryMatch && (
        <SystemList
          label={label}
          items={matches.map((unit) => ({ id: unit.id, label: listedName(unit) }))}
          onChoose={(id) => choose(units.find((unit) => unit.id === id))}
        />
      )}
    </View>
  );
}
