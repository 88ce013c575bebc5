import type { Answers, Question } from '@townbell/contract/postings';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useUnitContests } from '../../api/contests';
import { answersIn, isPostingChange, type OwnPosting } from '../../api/posting-writes';
import { usePostingActions, useTodaysPosting } from '../../api/postings';
import { useQueued } from '../../api/queued';
import { Loaded } from '../../components/layout/Loaded';
import { QueuedCards } from '../../components/outbox/QueuedCard';
import { QueuedPill } from '../../components/outbox/QueuedPill';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Heading } from '../../components/ui/Heading';
import { CircleCheckIcon, MapPinIcon, SirenIcon } from '../../components/ui/icons';
import { Chevron, Row } from '../../components/ui/Row';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { Touch } from '../../components/ui/Touch';
import type { PressHandler } from '../../components/ui/use-press';
import { describeAnswers, QUESTION_TITLES } from '../../format/answers';
import { nameOf, whereIs } from '../../format/units';
import { isRefused } from '../../outbox/item';
import { useAppNavigation } from '../../routing/routes';
import { useUserSession } from '../../session/context';
import { colors } from '../../theme/theme';
import { DaySheets } from '../results/SheetsScreen';
import { QUESTION_FORMS } from './QuestionForms';

interface QuestionProps {
  posting: OwnPosting;
  question: Question;
}

function QuestionRow({
  posting,
  question,
  onPress,
}: QuestionProps & { onPress: PressHandler }): ReactNode {
  const words = describeAnswers(posting.answers)[question];
  const queued = useQueued((item) => answersIn(item, posting)[question] !== undefined).at(-1);
  const mark = words ? (
    <CircleCheckIcon size={24} color={colors.good} />
  ) : (
    <View className="m-px h-[22px] w-[22px] rounded-full border-2 border-field" />
  );
  return (
    <Touch className="min-h-12 justify-center py-1" onPress={onPress}>
      <Row
        lead={mark}
        title={QUESTION_TITLES[question]}
        caption={words ?? undefined}
        tail={<Chevron />}
      >
        {queued && <QueuedPill item={queued} />}
      </Row>
    </Touch>
  );
}

function QuestionSheet({
  posting,
  question,
  onClose,
}: QuestionProps & { onClose: () => void }): ReactNode {
  const { answer } = usePostingActions();
  const Form = QUESTION_FORMS[question];
  const [earlier] = useState(describeAnswers(posting.answers)[question]);

  async function save(answers: Answers): Promise<void> {
    await answer(posting, answers);
    onClose();
  }

  return (
    <Sheet title={QUESTION_TITLES[question]} onClose={onClose}>
      {earlier ? (
        <Text color="muted">You said: {earlier}. Answer again to put it right.</Text>
      ) : null}
      <Form pollDate={posting.pollDate} onAnswer={save} />
      {earlier ? (
        <Button
          title="Take this answer back"
          variant="quiet"
          onPress={() => save({ [question]: null })}
        />
      ) : null}
    </Sheet>
  );
}

function Day({ posting }: { posting: OwnPosting }): ReactNode {
  const { unit, pollDate, answers } = posting;
  const navigation = useAppNavigation();
  const { clock } = useUserSession();
  const { answer } = usePostingActions();
  const [asked, ask] = useState<Question>();

  const arrive = (): Promise<void> =>
    answer(posting, { arrived: { at: new Date(clock.now()).toISOString() } });

  return (
    <>
      <Card className="gap-1">
        <Row icon={MapPinIcon} title={nameOf(unit)} caption={whereIs(unit)} />
        <View className="mb-1 mt-2 h-px bg-line" />
        <QuestionRow
          posting={posting}
          question="arrived"
          onPress={answers.arrived ? () => ask('arrived') : arrive}
        />
        <QuestionRow posting={posting} question="opened" onPress={() => ask('opened')} />
        <QuestionRow posting={posting} question="counted" onPress={() => ask('counted')} />
        {answers.notHeld && (
          <QuestionRow posting={posting} question="notHeld" onPress={() => ask('notHeld')} />
        )}
      </Card>
      <Button
        title="Report incident"
        variant="outline"
        icon={SirenIcon}
        onPress={() => navigation.navigate('ReportIncident')}
      />
      <QueuedCards items={useQueued((item) => isPostingChange(item) && isRefused(item))} />

      <Heading title="Your sheets" />
      <Loaded read={useUnitContests(unit)}>
        {(open) => (
          <DaySheets unit={unit} contests={open.filter((one) => one.pollDate === pollDate)} />
        )}
      </Loaded>
      {!answers.notHeld && (
        <Button title={QUESTION_TITLES.notHeld} variant="quiet" onPress={() => ask('notHeld')} />
      )}
      {asked && <QuestionSheet posting={posting} question={asked} onClose={() => ask(undefined)} />}
    </>
  );
}

/** What Home begins with on polling day, for someone who is posted. */
export function ObserverDay(): ReactNode {
  const posting = useTodaysPosting();
  return posting && <Day posting={posting} />;
}
