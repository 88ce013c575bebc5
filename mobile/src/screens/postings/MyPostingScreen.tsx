import { NATION, type UnitRef } from '@townbell/contract/units';
import { useState, type ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useUnitContests } from '../../api/contests';
import { changeIn, isPostingChange, type OwnPosting } from '../../api/posting-writes';
import { useFirstOpenDay, useOwnPostings, usePostingActions } from '../../api/postings';
import { useQueued } from '../../api/queued';
import { useModules } from '../../api/training';
import { useKeptUnits } from '../../api/units';
import { Body } from '../../components/layout/Body';
import { Loaded } from '../../components/layout/Loaded';
import { Screen } from '../../components/layout/Screen';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { QueuedPill } from '../../components/outbox/QueuedPill';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chips } from '../../components/ui/Chips';
import { Heading } from '../../components/ui/Heading';
import { MapPinIcon } from '../../components/ui/icons';
import { Labelled } from '../../components/ui/Labelled';
import { Notice } from '../../components/ui/Notice';
import { Pill, PillRow } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Row';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import { UnitSelector } from '../../components/units/UnitSelector';
import { dayChoices } from '../../format/contests';
import { formatDay } from '../../format/times';
import { nameOf, whereIs } from '../../format/units';
import { countOf } from '../../format/words';
import { isRefused } from '../../outbox/item';
import { useAppNavigation } from '../../routing/routes';

function PostingCard({ posting: { unit, pollDate } }: { posting: OwnPosting }): ReactNode {
  const { withdraw } = usePostingActions();
  const hasContests = useUnitContests(unit).data !== undefined;
  const hasPlaces = useKeptUnits()
    .flat()
    .some(({ id }) => id === unit.id);
  const queued = useQueued(
    (item) =>
      item.kind === 'posting.choose' && !isRefused(item) && changeIn(item).pollDate === pollDate,
  ).at(-1);

  return (
    <Card className="gap-3">
      <Row icon={MapPinIcon} title={nameOf(unit)} caption={whereIs(unit)}>
        <PillRow>
          <Pill tone="brand" label={formatDay(pollDate)} />
          {hasContests && hasPlaces ? (
            <Pill tone="good" label="Works with no signal" />
          ) : (
            <Pill tone="caution" label="Needs signal to get ready" />
          )}
          {queued && <QueuedPill item={queued} />}
        </PillRow>
      </Row>
      <ConfirmButton
        title="Withdraw"
        question="Withdraw from this unit?"
        consequence="Officers will no longer expect you there. Any answers that you gave are kept."
        answer="Yes, withdraw"
        onPress={() => withdraw(pollDate)}
      />
    </Card>
  );
}

function TrainingNotice(): ReactNode {
  const navigation = useAppNavigation();
  const notDone = useModules().data?.filter(({ completedAt }) => !completedAt) ?? [];
  const [next] = notDone;
  if (!next) return null;
  return (
    <Notice
      tone="accent"
      text={`You have ${countOf(notDone.length, 'training module')} still to do.`}
      link={{ title: next.title, onPress: () => navigation.navigate('Module', { id: next.id }) }}
    />
  );
}

export function MyPostingScreen(): ReactNode {
  const { data: postings, refetch } = useOwnPostings();
  const { choose } = usePostingActions();
  const { homeUnit } = useMe();
  const [chosenUnit, setUnit] = useState<UnitRef>();
  const [chosenDay, setDay] = useState('');
  const unit = chosenUnit ?? postings[0]?.unit ?? homeUnit ?? NATION;

  const contests = useUnitContests(unit);
  const firstDay = useFirstOpenDay();
  const days = dayChoices(contests.data?.filter((contest) => contest.pollDate >= firstDay) ?? []);
  const pollDate = chosenDay in days ? chosenDay : Object.keys(days)[0];
  const current = postings.find((posting) => posting.pollDate === pollDate);
  const unsent = useQueued(
    (item) => item.kind === 'posting.withdraw' || (isPostingChange(item) && isRefused(item)),
  );

  const footer = pollDate !== undefined && current?.unit.id !== unit.id && (
    <Button
      title={current ? 'Move my posting here' : 'I will observe here'}
      onPress={() => choose({ pollDate, unit })}
    />
  );

  return (
    <Screen title="My posting" footer={footer}>
      <Body onRefresh={refetch}>
        {postings.map((posting) => (
          <PostingCard key={posting.pollDate} posting={posting} />
        ))}
        {postings.length > 0 && <TrainingNotice />}
        <QueuedCards items={unsent} />

        <Heading
          title={postings.length > 0 ? 'Move, or add another day' : 'Where will you observe?'}
        />
        <UnitSelector label="Polling unit" levels={['pu']} value={unit} onChange={setUnit} />
        <Loaded read={contests}>
          {() =>
            pollDate ? (
              <Labelled label="Polling day">
                <Chips choices={days} value={pollDate} onChange={setDay} />
              </Labelled>
            ) : (
              <Notice
                tone="note"
                text="No election is set for this unit yet. Look again nearer polling day."
              />
            )
          }
        </Loaded>
        <Text variant="caption">
          Only Situation Room officers can learn who is posted where. Coordinators and admins see a
          count for each ward. A posting earns no points.
        </Text>
      </Body>
    </Screen>
  );
}
