import { PasswordChange, PasswordProof, type ResetCode } from '@townbell/contract/accounts';
import { DELETION_NOTICE } from '@townbell/contract/privacy';
import { useState, type ReactNode } from 'react';
import { useAccountTools } from '../../api/own-account';
import { SheetForm } from '../../components/forms/SheetForm';
import { TextField } from '../../components/forms/TextField';
import { usePlainForm } from '../../components/forms/use-submit';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { CodeCard } from '../../components/ui/CodeCard';
import { Text } from '../../components/ui/Text';
import { toast } from '../../components/ui/toast';

export interface AccountFormProps {
  onDone: () => void;
}

export function PasswordForm({ onDone }: AccountFormProps): ReactNode {
  const form = usePlainForm(PasswordChange, { password: '', newPassword: '' });

  function finish(): void {
    onDone();
    // Once the sheet has gone, or the toast would go with it.
    setTimeout(toast, 300, 'Your password is changed.');
  }

  return (
    <SheetForm
      form={form}
      submitTitle="Save password"
      onSubmit={useAccountTools().changePassword}
      onDone={finish}
    >
      <TextField
        control={form.control}
        name="password"
        label="Current password"
        kind="password"
        onNext={() => form.setFocus('newPassword')}
      />
      <TextField
        control={form.control}
        name="newPassword"
        label="New password"
        kind="newPassword"
        hint="This signs out your other phones, and ends any recovery code."
      />
    </SheetForm>
  );
}

interface ProofFormProps extends Pick<ButtonProps, 'variant'> {
  explanation: string;
  submitTitle: string;
  onSubmit: (proof: PasswordProof) => Promise<void>;
}

function ProofForm({ explanation, ...props }: ProofFormProps): ReactNode {
  const form = usePlainForm(PasswordProof, { password: '' });
  return (
    <SheetForm form={form} {...props}>
      <Text>{explanation}</Text>
      <TextField control={form.control} name="password" label="Your password" kind="password" />
    </SheetForm>
  );
}

export function RecoveryCodeForm({ onDone }: AccountFormProps): ReactNode {
  const { makeRecoveryCode } = useAccountTools();
  const [made, setMade] = useState<ResetCode>();
  if (!made) {
    return (
      <ProofForm
        explanation="Townbell sends no SMS or email. If you forget your password, this code lets you set a new one. It replaces any code that you made before, so if the signal drops, try again until you see the new one."
        submitTitle="Make my code"
        onSubmit={(proof) => makeRecoveryCode(proof).then(setMade)}
      />
    );
  }
  return (
    <>
      <CodeCard code={made.code} />
      <Text>
        Write it on paper and keep it away from this phone. It works once, and is not shown again.
      </Text>
      <Button title="I have written it down" onPress={onDone} />
    </>
  );
}

export function DeletionForm(): ReactNode {
  return (
    <ProofForm
      variant="danger"
      explanation={`${DELETION_NOTICE} Anything unsent on this phone is deleted too.`}
      submitTitle="Delete my account for good"
      onSubmit={useAccountTools().deleteAccount}
    />
  );
}
