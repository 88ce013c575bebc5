import { Registration } from '@townbell/contract/accounts';
import { CONSENT_NOTICE } from '@townbell/contract/privacy';
import { useEffect, type ReactNode } from 'react';
import { useRegister } from '../../api/accounts';
import { CheckField } from '../../components/forms/CheckField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { usePlainForm, useSubmit } from '../../components/forms/use-submit';
import { Body } from '../../components/layout/Body';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useAppNavigation, type RouteProps } from '../../routing/routes';
import { CONTACT_QUESTIONS } from '../account/ContactForms';
import { LeaveGuard } from './LeaveGuard';

const BLANK = {
  fullName: '',
  phone: '',
  email: '',
  password: '',
  sharesWithCoordinators: false,
  consent: false,
};

export function RegisterScreen({ route }: RouteProps<'Register'>): ReactNode {
  const navigation = useAppNavigation();
  const referralCode = route.params?.referralCode ?? '';
  const form = usePlainForm(Registration, { ...BLANK, referralCode });
  const submission = useSubmit(form, useRegister());
  const { control, setFocus, setValue, formState } = form;

  // An invitation can also be opened once the form has been begun.
  useEffect(() => {
    if (referralCode) setValue('referralCode', referralCode);
  }, [referralCode, setValue]);

  return (
    <Screen
      title="Create account"
      footer={<SubmitButton title="Join Townbell" submission={submission} />}
    >
      <Body>
        <TextField
          control={control}
          name="fullName"
          label="Full name"
          kind="name"
          hint="The leaderboard shows only your first name and initial."
          onNext={() => setFocus('phone')}
        />
        <TextField
          control={control}
          name="phone"
          label="Phone number"
          kind="phone"
          onNext={() => setFocus('email')}
        />
        <TextField
          control={control}
          name="email"
          label="Email"
          kind="email"
          onNext={() => setFocus('password')}
        />
        <TextField
          control={control}
          name="password"
          label="Password"
          kind="newPassword"
          hint="At least 8 characters."
          onNext={() => setFocus('referralCode')}
        />
        <TextField
          control={control}
          name="referralCode"
          label="Referral code (optional)"
          kind="code"
        />
        <Card>
          <CheckField
            control={control}
            name="sharesWithCoordinators"
            label={CONTACT_QUESTIONS.coordinators.label}
          />
          <Text variant="caption">{CONTACT_QUESTIONS.coordinators.explanation}</Text>
        </Card>
        <Card>
          <Text variant="caption">{CONSENT_NOTICE}</Text>
          <CheckField
            control={control}
            name="consent"
            label="I am 18 or over, and I agree to this use of my data"
          />
          <Button
            title="Read the privacy notice"
            variant="quiet"
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
      </Body>
      <LeaveGuard when={formState.isDirty} />
    </Screen>
  );
}
