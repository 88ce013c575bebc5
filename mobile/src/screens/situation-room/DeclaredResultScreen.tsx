import type { Declared, DeclaredEntry } from '@townbell/contract/declared';
import type { ReactNode } from 'react';
import { useDeclared, useDeclaredApi } from '../../api/declared';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useRecordForm } from '../../components/forms/use-record-form';
import { WithRecord } from '../../components/layout/WithRecord';
import { PartyGrid } from '../../components/reports/PartyGrid';
import { Card } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { contestTitle } from '../../format/contests';
import { formatRecent } from '../../format/times';
import { dotted } from '../../format/words';
import type { RouteProps } from '../../routing/routes';
import { declaredForm, describeDeclared, typedDeclared } from './declared-form';
import { placeTitle, SOURCE_HINT, votesText } from './declared-words';

const TITLE = 'Declared result';

function EntryCard({ entry, isCurrent }: { entry: DeclaredEntry; isCurrent: boolean }): ReactNode {
  return (
    <Card>
      <Row
        title={entry.source}
        caption={dotted(entry.officerName ?? 'A former member', formatRecent(entry.createdAt))}
        tail={
          <Pill tone={isCurrent ? 'good' : 'plain'} label={isCurrent ? 'Current' : 'Corrected'} />
        }
      />
      <Text>{votesText(entry.votes)}</Text>
    </Card>
  );
}

function DeclaredForm({ declared }: { declared: Declared }): ReactNode {
  const { contestId, unitId, parties, entries } = declared;
  const draft = useRecordForm(declaredForm(parties), {
    record: declared,
    api: useDeclaredApi(contestId, unitId),
    valuesOf: (record) => typedDeclared(record ?? declared),
    describe: describeDeclared,
  });
  const { control } = draft.form;

  return (
    <FormScreen
      title={TITLE}
      draft={draft}
      submitTitle={entries.length > 0 ? 'Save correction' : 'Save declared result'}
      onSubmit={draft.saveRecord}
    >
      <Row title={placeTitle(declared)} caption={contestTitle(declared.contestName)} />
      <TextField control={control} name="source" label="Source" hint={SOURCE_HINT} />
      <Text variant="caption">
        Leave a party blank if you do not know its figure. A blank is not 0.
      </Text>
      <PartyGrid
        form={draft.form}
        parties={parties}
        fieldOf={(party) => party}
        placeholder="Not known"
      />
      {entries.length > 0 && <Heading title="Entered so far" />}
      {entries.map((entry) => (
        <EntryCard
          key={entry.version}
          entry={entry}
          isCurrent={entry.version === declared.version}
        />
      ))}
    </FormScreen>
  );
}

/** For an officer to record or correct what was declared for one place. */
export function DeclaredResultScreen({ route }: RouteProps<'DeclaredResult'>): ReactNode {
  return (
    <WithRecord title={TITLE} read={useDeclared(route.params.contestId, route.params.unitId)}>
      {(declared) => <DeclaredForm declared={declared} />}
    </WithRecord>
  );
}
