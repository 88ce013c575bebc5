import { Role, type ResetCode, type User } from '@townbell/contract/accounts';
import { RoleChange, SCOPE_LEVELS } from '@townbell/contract/administration';
import type { UnitRef } from '@townbell/contract/units';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useMe } from '../../api/accounts';
import type { UserTools } from '../../api/administration';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { SheetForm } from '../../components/forms/SheetForm';
import { UnitField } from '../../components/forms/UnitField';
import { usePlainForm } from '../../components/forms/use-submit';
import { ROLE_LABELS } from '../../components/roles';
import { Button, ButtonRow } from '../../components/ui/Button';
import { CodeCard } from '../../components/ui/CodeCard';
import { Notice } from '../../components/ui/Notice';
import { ConfirmButton, SheetButton } from '../../components/ui/SheetButton';
import { Text } from '../../components/ui/Text';
import { UnitSelector } from '../../components/units/UnitSelector';

const RoleFields = z
  .object({ role: Role, scopeUnitId: z.custom<UnitRef | null>() })
  .transform(({ role, scopeUnitId: scope }): RoleChange => ({ role, scopeUnitId: scope?.id }))
  .pipe(RoleChange);

interface Props {
  user: User;
  tools: UserTools;
}

function RoleForm({ user, tools, onDone }: Props & { onDone: () => void }): ReactNode {
  const form = usePlainForm(RoleFields, { role: user.role, scopeUnitId: user.scopeUnit });
  const role = useWatch({ control: form.control, name: 'role' });
  return (
    <SheetForm form={form} submitTitle="Save role" onSubmit={tools.setRole} onDone={onDone}>
      <ChoiceField control={form.control} name="role" label="Role" choices={ROLE_LABELS} />
      {role === 'coordinator' && (
        <UnitField control={form.control} name="scopeUnitId" label="Area" levels={SCOPE_LEVELS} />
      )}
      {role === 'officer' && (
        <Notice
          tone="caution"
          text="An officer can ask for the name and phone number behind any report. The other officers see this appointment, and each time they ask."
        />
      )}
      {role === 'admin' && (
        <Notice
          tone="caution"
          text="An administrator sees every member's phone number, and can change anyone else's role, yours too."
        />
      )}
    </SheetForm>
  );
}

function ResetCodeSteps({ tools }: Pick<Props, 'tools'>): ReactNode {
  const [issued, setIssued] = useState<ResetCode>();
  return (
    <>
      <Text>
        Whoever has this code can take over the account, so first be sure who is asking. It works
        once, within 24 hours, under Forgot password.
      </Text>
      <Notice
        tone="note"
        text="Once it is used, anything that the account has reported is hidden from it until an officer gives it back. An officer's account becomes a volunteer's."
      />
      {issued ? (
        <CodeCard code={issued.code} />
      ) : (
        <Button title="Make the code" onPress={() => tools.issueResetCode().then(setIssued)} />
      )}
    </>
  );
}

export function MemberControls({ user, tools }: Props): ReactNode {
  if (useMe().id === user.id)
    return (
      <Notice tone="note" text="Only another administrator can change your role or account." />
    );
  return (
    <>
      <UnitSelector
        label="Home unit"
        value={user.homeUnit}
        levels={['pu']}
        onChange={(unit) => tools.moveHome(unit.id)}
      />
      <ButtonRow>
        <SheetButton grow title="Set role">
          {(close) => <RoleForm user={user} tools={tools} onDone={close} />}
        </SheetButton>
        <SheetButton grow title="Issue a reset code">
          {() => <ResetCodeSteps tools={tools} />}
        </SheetButton>
        {user.suspended ? (
          <Button
            grow
            title="Restore"
            variant="outline"
            onPress={() => tools.setSuspended(false)}
          />
        ) : (
          <ConfirmButton
            grow
            title="Suspend"
            question="Suspend this member?"
            consequence="They are signed out at once, and cannot sign in until restored."
            answer="Yes, suspend"
            onPress={() => tools.setSuspended(true)}
          />
        )}
        {user.phone ? (
          <ConfirmButton
            grow
            title="Free the number"
            question="Free this phone number?"
            consequence="Its real owner can then register with it. This member signs in by email from now on."
            answer="Yes, free it"
            onPress={tools.freePhone}
          />
        ) : null}
      </ButtonRow>
    </>
  );
}
