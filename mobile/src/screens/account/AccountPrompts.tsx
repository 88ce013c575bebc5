import type { ComponentType, ReactNode } from 'react';
import { useMe } from '../../api/accounts';
import { useOnInvitation } from '../../api/inviting';
import { useAccountTools } from '../../api/own-account';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { toast } from '../../components/ui/toast';
import { WithSheet } from '../../components/ui/WithSheet';
import { RecoveryCodeForm, type AccountFormProps } from './AccountForms';
import { NewNoticePrompt } from './Consent';
import { CONTACT_QUESTIONS, CoordinatorCallsForm, MemberCallsForm } from './ContactForms';

interface PromptProps {
  isDue: boolean;
  text: string;
  linkTitle: string;
  sheetTitle: string;
  form: ComponentType<AccountFormProps>;
}

/** The sheet outlasts the question, since a recovery code is shown after it stops being due. */
function Prompt({ isDue, text, linkTitle, sheetTitle, form: Form }: PromptProps): ReactNode {
  return (
    <WithSheet
      title={sheetTitle}
      opener={(open) =>
        isDue && <Notice tone="note" text={text} link={{ title: linkTitle, onPress: open }} />
      }
    >
      {(close) => <Form onDone={close} />}
    </WithSheet>
  );
}

function RecoveryOffer({ onDone }: AccountFormProps): ReactNode {
  const { declineRecoveryCode } = useAccountTools();
  const { recoveryCodeDue } = useMe();
  return (
    <>
      <RecoveryCodeForm onDone={onDone} />
      {recoveryCodeDue && (
        <Button
          title="No, thank you"
          variant="quiet"
          onPress={() => declineRecoveryCode().then(onDone)}
        />
      )}
    </>
  );
}

/** Lines on Home and never a gate, since the user may have opened the app to report violence. */
export function AccountPrompts(): ReactNode {
  const me = useMe();
  useOnInvitation(() => toast('That invitation is for new members. You have already joined.'));
  return (
    <>
      <NewNoticePrompt />
      <Prompt
        isDue={me.recoveryCodeDue}
        text="Do not get locked out."
        linkTitle="Get a recovery code"
        sheetTitle="Your recovery code"
        form={RecoveryOffer}
      />
      <Prompt
        isDue={me.sharesWithCoordinators === null}
        text="May your coordinators call you?"
        linkTitle="Give your answer"
        sheetTitle={CONTACT_QUESTIONS.coordinators.title}
        form={CoordinatorCallsForm}
      />
      <Prompt
        isDue={me.role === 'coordinator' && me.sharesWithMembers === null}
        text="May members in your area call you?"
        linkTitle="Give your answer"
        sheetTitle={CONTACT_QUESTIONS.members.title}
        form={MemberCallsForm}
      />
    </>
  );
}
