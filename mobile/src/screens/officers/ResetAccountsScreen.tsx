import type { AdminReset } from '@townbell/contract/officers';
import type { ReactNode } from 'react';
import { useAdminResets, useGiveBack } from '../../api/officers';
import { CallButton } from '../../components/CallButton';
import { List } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { ButtonRow } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { KeyRoundIcon } from '../../components/ui/icons';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { ConfirmButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import { formatMoment } from '../../format/times';
import { formatPhone } from '../../format/words';

const ADVICE =
  "An administrator's code reset these accounts, which hides any earlier reports. Call each " +
  'member first: ask if they chose the new password, and are signed in now. The names and numbers ' +
  'are from before the reset.';

const EMPTY = {
  icon: KeyRoundIcon,
  title: 'No account is waiting',
  hint: "An account appears here when an administrator's code resets its password.",
};

function ResetCard({
  reset: { id, fullName, phone, createdAt },
}: {
  reset: AdminReset;
}): ReactNode {
  const giveBack = useGiveBack(id);
  return (
    <Card className="gap-3">
      <Row icon={KeyRoundIcon} title={fullName} caption={`Reset ${formatMoment(createdAt)}`}>
        <Text selectable>
          {phone
            ? formatPhone(phone)
            : 'An administrator removed their number. Reach them another way.'}
        </Text>
      </Row>
      <ButtonRow>
        {phone ? <CallButton grow phone={phone} /> : null}
        <ConfirmButton
          grow
          variant="primary"
          title="Give back"
          question={`Give back any reports to ${fullName}?`}
          consequence="Whoever holds this account will see all that it has reported. Go on only if the member has told you that they hold it. The other officers can see that you did this."
          answer="Yes, give back"
          onPress={giveBack}
        />
      </ButtonRow>
    </Card>
  );
}

export function ResetAccountsScreen(): ReactNode {
  const read = useAdminResets();
  return (
    <Screen title="Reset accounts">
      <List
        read={read}
        header={Boolean(read.data?.length) && <Notice tone="note" text={ADVICE} />}
        empty={EMPTY}
        renderItem={(reset) => <ResetCard reset={reset} />}
      />
    </Screen>
  );
}
