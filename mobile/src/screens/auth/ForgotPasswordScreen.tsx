import { PasswordReset } from '@townbell/contract/accounts';
import type { ReactNode } from 'react';
import { useResetPassword } from '../../api/accounts';
import { useOperator } from '../../api/own-account';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { usePlainForm, useSubmit } from '../../components/forms/use-submit';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/ui/Text';
import type { RouteProps } from '../../routing/routes';
import { LeaveGuard } from './LeaveGuard';

export function ForgotPasswordScreen({ route }: RouteProps<'ForgotPassword'>): ReactNode {
  const { contact } = route.params;
  const form = usePlainForm(PasswordReset, { contact, code: '', password: '' });
  const submission = useSubmit(form, useResetPassword());
  const { control, setFocus, formState } = form;
  const help = useOperator()?.email;

  return (
    <Screen
      title="Forgot password"
      footer={<SubmitButton title="Set new password" submission={submission} />}
    >
      <Body>
        <Text selectable>
          Use the recovery code that you made earlier. If you have none, ask an administrator for a
          reset code.{help ? ` Contact: ${help}` : ''}
        </Text>
        <TextField
          control={control}
          name="contact"
          label="Phone number or email"
          kind="email"
          onNext={() => setFocus('code')}
        />
        <TextField
          control={control}
          name="code"
          label="Recovery or reset code"
          kind="code"
          onNext={() => setFocus('password')}
        />
        <TextField
          control={control}
          name="password"
          label="New password"
          kind="newPassword"
          hint="This signs you out on every other phone."
        />
      </Body>
      <LeaveGuard when={formState.isDirty} />
    </Screen>
  );
}
